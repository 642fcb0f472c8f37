import { html } from './html.js';
import { sendPage } from './layout.js';

// docs/privacy.md lists the tables and files behind these statements. Change the two together.
const SECTIONS = {
  'On your phone': {
    'Videos and history':
      'Saved videos go to your gallery. Without an account, your history and its pictures stay on the phone. On an iPhone, your own device backup can include them.',
    'Who the app talks to':
      'Only this server, and Google or Apple if you choose to sign in with them. Our server fetches the video, so its site never sees your phone.',
  },
  'On our server': {
    'Links and videos':
      'We keep a link, its title, its picture and the prepared video only to make your download. The video goes once your phone has saved it, and all of them go within 24 hours.',
    'Random numbers':
      'The app gets a random number that counts your downloads for the daily limit. Each download leaves another random number, with no link or title. A guest’s numbers are deleted after a year without use.',
    'Your account, if you make one':
      'Your e-mail address, a one-way hash of your password or your Google or Apple account number, and your history with its pictures, until you delete them. A removed entry leaves only a random number and a time, so your other phones remove it too.',
    'Protection against abuse':
      'We count requests by a one-way hash of your network or e-mail address, for up to a day. Our logs hold no link, title, e-mail address or network address.',
    'E-mail':
      'Codes and support messages pass through our mail provider. A support message is kept in our mailbox, not on this server.',
  },
  'Your choices': {
    'Take your history with you': 'Export it from History as a spreadsheet file.',
    'Delete everything': html`In the app, open Settings to delete your account or your guest data.
      Without the app, <a href="/account/delete">delete your account here</a>. Videos in your
      gallery stay.`,
  },
};

function renderSection([heading, statements]) {
  return html`<section>
    <h2>${heading}</h2>
    <dl class="panel">
      ${Object.entries(statements).map(
        ([subject, statement]) =>
          html`<div>
            <dt>${subject}</dt>
            <dd>${statement}</dd>
          </div>`,
      )}
    </dl>
  </section>`;
}

export function registerPrivacyPage(app) {
  const content = html`<p class="lead">
      Stowreel has no advertising, analytics or tracking. This is all that it keeps, and for how
      long.
    </p>
    ${Object.entries(SECTIONS).map(renderSection)}`;
  app.get('/privacy', (_request, reply) => sendPage(reply, { title: 'Privacy', content }));
}
