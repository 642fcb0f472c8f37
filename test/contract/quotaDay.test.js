import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getQuotaDay, getQuotaResetTime } from '@stowreel/contract';

test('the quota day is the UTC day', () => {
  assert.equal(getQuotaDay(Date.parse('2027-03-02T01:30:00+05:00')), '2027-03-01');
});

test('at UTC midnight the reset is a full day away', () => {
  assert.equal(getQuotaResetTime(Date.parse('2027-03-01T00:00:00Z')), '2027-03-02T00:00:00.000Z');
});
