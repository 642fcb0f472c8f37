import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ERROR_CODES, ERROR_REASONS } from '@stowreel/contract';
import { createI18n } from '../../locales/createI18n.js';
import { describeError } from '../../locales/describeError.js';

const { t } = createI18n(['en']);

test('every error code and reason has a message of its own', () => {
  const messages = [
    new TypeError('An error without a code'),
    ...ERROR_CODES.map((code) => ({ code })),
    ...ERROR_REASONS.map((reason) => ({ code: 'server_error', reason })),
  ].map((error) => describeError(t, error));

  assert.deepEqual([...new Set(messages)], messages);
});

test('a reason from a newer server falls back to the message of its code', () => {
  assert.equal(
    describeError(t, { code: 'protected_content', reason: 'new_reason' }),
    "This video is protected, so it can't be saved.",
  );
});

test('a rate limit gives its delay in whole minutes', () => {
  assert.match(describeError(t, { code: 'rate_limited', retryAfterSec: 20 }), /in a minute/);
  assert.match(describeError(t, { code: 'rate_limited', retryAfterSec: 61 }), /in 2 minutes/);
});
