import { sendPage } from './layout.js';

/** Returns '' for a field that is missing or repeated. */
export function readField(request, name) {
  const value = request.body?.[name];
  return typeof value === 'string' ? value : '';
}

function describeFailure({ code, retryAfterSec }) {
  if (code === 'rate_limited') {
    const delay = new Intl.RelativeTimeFormat('en').format(Math.ceil(retryAfterSec / 60), 'minute');
    return `Too many attempts. Try again ${delay}.`;
  }
  return code === 'mail_unavailable'
    ? 'We can’t send e-mail right now. Try again in a few minutes.'
    : 'Something went wrong on our side. Try again in a few minutes.';
}

/** Answers `error` with `renderForm(alertText)`, so that typed text is not lost. */
export function sendFailedForm(reply, error, renderForm) {
  const isRateLimited = error.code === 'rate_limited';
  // The request log prints `failure`.
  reply.request.failure = { error };
  if (isRateLimited) reply.header('retry-after', error.retryAfterSec);
  return sendPage(reply, renderForm(describeFailure(error)), isRateLimited ? 429 : 503);
}
