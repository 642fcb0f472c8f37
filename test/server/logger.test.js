import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AppError } from '@stowreel/contract';
import { createLogger } from '../../server/logger.js';
import { createQueueLogger } from '../../server/worker/queueLogger.js';

const SOURCE_ERROR = Object.assign(new Error('No https://planted.test/a\n    at planted:1:2'), {
  code: 'ENOTFOUND',
  hostname: 'planted.test',
});

function captureLogLine(writeLog) {
  const lines = [];
  writeLog(createLogger({ write: (line) => lines.push(line) }));
  assert.equal(lines.length, 1);
  return lines[0];
}

test('an error is logged with the kind of its cause', () => {
  const error = new AppError('server_error', 'Lookup failed', { cause: SOURCE_ERROR });
  const { message, cause } = JSON.parse(
    captureLogLine((logger) => logger.error({ error }, 'failed')),
  ).error;
  assert.deepEqual([message, cause.type, cause.code], ['Lookup failed', 'Error', 'ENOTFOUND']);
});

test("a foreign error's message and properties are not logged", () => {
  const line = captureLogLine((logger) => logger.error({ error: SOURCE_ERROR }, 'failed'));
  assert.doesNotMatch(line, /planted/);
});

test("the queue's messages and payloads are not logged", () => {
  const metadata = { error: SOURCE_ERROR, job: { payload: 'planted' } };
  const line = captureLogLine((logger) =>
    createQueueLogger(logger).error('Failed: planted', metadata),
  );
  assert.doesNotMatch(line, /planted/);
});
