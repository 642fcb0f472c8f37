import { emailSchema } from '@stowreel/contract';
import { HOUR_MS } from '../durations.js';
import { buildSupportMessage } from '../mail/messages.js';
import { INVALID_EMAIL_TEXT, renderAlert, renderEmailField, renderField } from './formFields.js';
import { readField, sendFailedForm } from './formSubmission.js';
import { html } from './html.js';
import { sendPage } from './layout.js';

const TITLE = 'Contact support';
const MAX_MESSAGE_LENGTH = 10_000;
// One Devanagari character takes nine bytes in a form body.
const BODY_LIMIT_BYTES = 256 * 1024;

function renderForm({ email, message, emailError, messageError, alertText }) {
  const content = html`<p class="lead">
      Tell us what you tried and what happened. If a video won’t save, include its link.
    </p>
    <form class="panel" method="post" action="/support">
      ${renderAlert(alertText)}
      ${renderEmailField({ label: 'Your e-mail', value: email, error: emailError })}
      ${renderField({
        name: 'message',
        label: 'Message',
        error: messageError,
        renderControl: (attributes) =>
          html`<textarea ${attributes} rows="8" dir="auto">${message}</textarea>`,
      })}
      <button>Send message</button>
    </form>
    <p class="note">We use your address only to reply.</p>`;
  return { title: TITLE, content };
}

function renderUnavailablePage(supportEmail) {
  const content = html`${renderAlert('The support form is unavailable because this server can’t send e-mail.')}
  ${Boolean(supportEmail) && html`<p>Write to <a href="mailto:${supportEmail}">${supportEmail}</a> instead.</p>`}`;
  return { title: TITLE, content };
}

function renderSentPage(email) {
  const content = html`<p class="panel" role="status">
    Thank you. We’ll reply to <strong>${email}</strong>.
  </p>`;
  return { title: 'Message sent', content };
}

function getMessageError(message) {
  if (message.length === 0) return 'Write a message first.';
  if (message.length <= MAX_MESSAGE_LENGTH) return undefined;
  return `Shorten the message to ${MAX_MESSAGE_LENGTH.toLocaleString('en')} characters.`;
}

export function registerSupportPage(app, { mailer, settings, rateLimiter, limits }) {
  const { supportEmail } = settings;
  const isAvailable = Boolean(mailer && supportEmail);

  app.get('/support', (_request, reply) =>
    sendPage(reply, isAvailable ? renderForm({}) : renderUnavailablePage(supportEmail)),
  );

  app.post('/support', { bodyLimit: BODY_LIMIT_BYTES }, async (request, reply) => {
    if (!isAvailable) return sendPage(reply, renderUnavailablePage(supportEmail), 503);
    const message = readField(request, 'message').trim();
    const typedValues = { email: readField(request, 'email'), message };
    const email = emailSchema.safeParse(typedValues.email).data;
    const emailError = !email && INVALID_EMAIL_TEXT;
    const messageError = getMessageError(message);
    if (emailError || messageError) {
      return sendPage(reply, renderForm({ ...typedValues, emailError, messageError }), 400);
    }
    try {
      await rateLimiter.consume({
        name: 'supportMessages',
        key: request.clientKey,
        max: limits.supportMessagesPerHour,
        windowMs: HOUR_MS,
      });
      await mailer.sendMail(buildSupportMessage({ supportEmail, email, message }));
    } catch (error) {
      return sendFailedForm(reply, error, (alertText) => renderForm({ ...typedValues, alertText }));
    }
    return sendPage(reply, renderSentPage(email));
  });
}
