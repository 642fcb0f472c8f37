import { createTestPhone } from './createTestPhone.js';
import { completeFirstRun, startPhone } from './scenarios.js';

export const CREDENTIALS = { email: 'amira@mail.test', password: 'correct horse' };

export function runAccountAction({ engine, clock }, actionName, argument) {
  return clock.advanceUntilSettled(engine.account[actionName](argument));
}

export async function startSignedInPhone(testContext) {
  const phone = await startPhone(testContext);
  await runAccountAction(phone, 'createAccount', CREDENTIALS);
  await phone.clock.advanceBy(1000);
  return phone;
}

export function startSecondPhone({ backend, clock }) {
  return completeFirstRun(createTestPhone({ platform: 'android', backend, clock }));
}
