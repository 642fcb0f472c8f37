import { html } from './html.js';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

function renderDocument({ title, content }) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Stowreel</title>
        <link rel="icon" href="/assets/mark.svg" type="image/svg+xml" />
        <link rel="stylesheet" href="/assets/pages.css" />
      </head>
      <body>
        <header><img src="/assets/mark.svg" alt="" width="32" height="32" />Stowreel</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <nav>
            <a href="/support">Support</a>
            <a href="/privacy">Privacy</a>
            <a href="/account/delete">Delete account</a>
          </nav>
        </footer>
      </body>
    </html>`;
}

/** `page` is `{title, content}`. */
export function sendPage(reply, page, status = 200) {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('cache-control', 'no-store')
    .send(renderDocument(page).text);
}
