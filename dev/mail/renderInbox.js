import { html } from '../../server/pages/html.js';

function renderMessage({ recipients, subject, text, date }) {
  return html`<article>
    <h2>${subject}</h2>
    <p>To ${recipients.join(', ')} at ${date.toLocaleTimeString()}</p>
    <pre dir="auto">${text}</pre>
  </article>`;
}

export function renderInbox(messages) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="color-scheme" content="light dark" />
        <title>Development inbox</title>
        <link rel="icon" href="data:," />
        <style>
          body {
            max-width: 40rem;
            margin: 2rem auto;
            padding-inline: 1rem;
            font-family: system-ui, sans-serif;
          }
          article {
            border-top: 1px solid gray;
          }
          pre {
            white-space: pre-wrap;
          }
        </style>
      </head>
      <body>
        <h1>Development inbox</h1>
        <p>Mail from the development server, newest first. Reload to see new messages.</p>
        ${messages.toReversed().map(renderMessage)}
      </body>
    </html>`.text;
}
