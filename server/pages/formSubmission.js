import { sendPage } from './layout.js';

/** Returns '' for a field that is missing or repeated. */
export function readField(request, name) {
  const value = request.body?.[name];
  return typeof value === 'string' ? value : '';
}

/**
 * Answers a rate limit or a mail failure with `renderForm(alertText)`, so that typed text is not
 * lost. Rethrows any other `error`.
 */
export function sendRefusedForm(reply, error, renderForm) {
  if (error.code === 'rate_limited') {
    const delay = new Intl.RelativeTimeFormat('en').format(
      Math.ceil(error.retryAfterSec / 60),
      'minute',
    );
    reply.header('retry-after', error.retryAfterSec);
    return sendPage(reply, renderForm(`Too many attempts. Try again ${delay}.`), 429);
  }
  if (error.code === 'mail_unavailable') {
    reply.log.error({ errorCode: error.code }, error.message);
    return sendPage(
      reply,
      renderForm('We can’t send e-mail right now. Try again in a few minutes.'),
      503,
    );
  }
  throw error;
}
