import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { mock, test } from 'node:test';
import { setImmediate as waitForNextTick } from 'node:timers/promises';
import { createConversionLane } from '../../../../server/media/finish/createConversionLane.js';

function createFullLane() {
  const lane = createConversionLane({ maxConversions: 1 });
  const events = new EventEmitter();
  lane.runConversion(() => once(events, 'finish'));
  return { lane, finishRunningConversion: () => events.emit('finish') };
}

test('a conversion starts only when the lane has room', async () => {
  const { lane, finishRunningConversion } = createFullLane();
  const convert = mock.fn();
  const conversion = lane.runConversion(convert);
  await waitForNextTick();
  assert.equal(convert.mock.callCount(), 0);

  finishRunningConversion();
  await conversion;
  assert.equal(convert.mock.callCount(), 1);
});

test('an aborted conversion stops waiting for the lane', async () => {
  const { lane } = createFullLane();
  const controller = new AbortController();
  const conversion = lane.runConversion(mock.fn(), controller.signal);
  controller.abort();
  await assert.rejects(conversion, { name: 'AbortError' });
});
