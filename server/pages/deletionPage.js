import { EMAIL_CODE_LENGTH, emailSchema } from '@stowreel/contract';
import { deleteAccountsWithCode, requestDeletionCode } from '../accounts/deletion.js';
import { CODE_LIFETIME_MINUTES } from '../accounts/emailCodes.js';
import { INVALID_EMAIL_TEXT, renderAlert, renderEmailField, renderField } from './formFields.js';
import { readField, sendFailedForm } from './formSubmission.js';
import { html } from './html.js';
import { sendPage } from './layout.js';

const TITLE = 'Delete your account';

const IN_APP_NOTE = html`<p class="note">
  If you have the app, open Settings and choose Delete account.
</p>`;

const UNAVAILABLE_PAGE = {
  title: TITLE,
  content: [
    renderAlert('Deleting from this page is unavailable because this server can’t send e-mail.'),
    IN_APP_NOTE,
  ],
};

const DELETED_PAGE = {
  title: 'Account deleted',
  content: html`<p class="panel" role="status">
    Your account and its data are gone from our server. The videos in your gallery and the history
    on your phone are still there.
  </p>`,
};

function renderEmailForm({ email, emailError, alertText }) {
  const content = html`<p class="lead">
      This removes your account, its synced history and its temporary video copies from our server
      for good. Videos in your gallery stay.
    </p>
    <form class="panel" method="post" action="/account/delete">
      ${renderAlert(alertText)}
      ${renderEmailField({ label: 'Account e-mail', value: email, error: emailError })}
      <button>Send me a code</button>
    </form>
    ${IN_APP_NOTE}`;
  return { title: TITLE, content };
}

function renderCodeForm({ email, code, codeError, alertText }) {
  const content = html`<p class="lead">
      If <strong>${email}</strong> has an account, we’ve sent it a code. The code works for
      ${CODE_LIFETIME_MINUTES} minutes.
    </p>
    <form class="panel" method="post" action="/account/delete">
      ${renderAlert(alertText)}
      <input type="hidden" name="email" value="${email}" />
      ${renderField({
        name: 'code',
        label: `${EMAIL_CODE_LENGTH}-digit code`,
        error: codeError,
        renderControl: (attributes) =>
          html`<input
            ${attributes}
            value="${code}"
            inputmode="numeric"
            autocomplete="one-time-code"
          />`,
      })}
      <p class="note">
        This deletes every Stowreel account with this address, also one made with Google or Apple
        sign-in. It can’t be undone.
      </p>
      <button class="danger">Delete account</button>
    </form>
    <p class="note">
      No code? Check your spam folder, or <a href="/account/delete">start again</a>.
    </p>`;
  return { title: 'Check your e-mail', content };
}

export function registerDeletionPage(app, context) {
  async function submitEmail(reply, { email, clientKey }) {
    try {
      await requestDeletionCode(context, { email, clientKey });
    } catch (error) {
      return sendFailedForm(reply, error, (alertText) => renderEmailForm({ email, alertText }));
    }
    return sendPage(reply, renderCodeForm({ email }));
  }

  async function submitCode(reply, { email, code, clientKey }) {
    try {
      await deleteAccountsWithCode(context, { email, code, clientKey });
    } catch (error) {
      if (error.code === 'invalid_code') {
        const codeError = 'That code is wrong or has expired.';
        return sendPage(reply, renderCodeForm({ email, code, codeError }), 403);
      }
      return sendFailedForm(reply, error, (alertText) =>
        renderCodeForm({ email, code, alertText }),
      );
    }
    return sendPage(reply, DELETED_PAGE);
  }

  app.get('/account/delete', (_request, reply) =>
    sendPage(reply, context.mailer ? renderEmailForm({}) : UNAVAILABLE_PAGE),
  );

  app.post('/account/delete', (request, reply) => {
    if (!context.mailer) return sendPage(reply, UNAVAILABLE_PAGE, 503);
    const typedEmail = readField(request, 'email');
    const email = emailSchema.safeParse(typedEmail).data;
    if (!email) {
      return sendPage(
        reply,
        renderEmailForm({ email: typedEmail, emailError: INVALID_EMAIL_TEXT }),
        400,
      );
    }
    const submission = { email, code: readField(request, 'code'), clientKey: request.clientKey };
    return submission.code ? submitCode(reply, submission) : submitEmail(reply, submission);
  });
}
