import assert from 'node:assert/strict';

export function assertRefusal({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status, code: body.error?.code },
    { status: expectedStatus, code: expectedCode },
  );
}
