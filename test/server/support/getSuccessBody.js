import assert from 'node:assert/strict';

export function getSuccessBody({ status, body }) {
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}
