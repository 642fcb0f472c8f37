import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { createErrorReply, createRefusal } from '../../api/support/memory/replies.js';
import { OFFLINE, WIFI } from '../support/createTestPhone.js';
import { interceptRequests, launchApp, MINUTE_MS, startPhone } from '../support/scenarios.js';
import {
  advancePastSync,
  deleteEntry,
  listTitles,
  runAccountAction,
  saveEntry,
  signInOnOtherPhone,
  startOtherPhone,
  startPhoneWithAccount,
} from './support/syncScenarios.js';

const buildRefusal = (status, code) => createErrorReply(createRefusal(status, code));
const syncNow = (phone) => phone.clock.advanceUntilSettled(phone.engine.sync.syncNow());
const listAccountTitles = async (phone) => listTitles(await signInOnOtherPhone(phone));

async function saveEntriesWithoutThumbnails(phone, entryCount) {
  const { getRecord, updateRecords } = phone.stores.history.getState();
  const record = getRecord(await saveEntry(phone, { title: 'Clip' }));
  phone.device.thumbnails.clear();
  const ids = Array.from({ length: entryCount - 1 }, () => randomUUID());
  await phone.clock.advanceUntilSettled(updateRecords(ids, (_, id) => ({ ...record, id })));
  await advancePastSync(phone);
}

describe('first sync', () => {
  test("Acceptance 9: a guest's three entries appear on a second phone", async (testContext) => {
    const phone = await startPhone(testContext);
    for (const title of ['A', 'B', 'C']) await saveEntry(phone, { title });
    await runAccountAction(phone, 'createAccount');
    assert.deepEqual(await listAccountTitles(phone), ['A', 'B', 'C']);
  });

  test("signing in merges the phone's history with the account's", async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    await saveEntry(phone, { title: 'A' });
    const otherPhone = await startOtherPhone(phone);
    await saveEntry(otherPhone, { title: 'B' });
    await runAccountAction(otherPhone, 'signIn');
    await syncNow(phone);
    assert.deepEqual(
      [listTitles(phone), listTitles(otherPhone)],
      [
        ['A', 'B'],
        ['A', 'B'],
      ],
    );
  });

  test("a guest's history stays on the phone", async (testContext) => {
    const phone = await startPhone(testContext);
    await saveEntry(phone, { title: 'A' });
    await syncNow(phone);
    await advancePastSync(phone);
    assert.deepEqual(
      phone.device.calls.filter(({ name }) => name.includes('/history')),
      [],
    );
  });

  test('galleryAssetId is kept on the phone and never sent', async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    await saveEntry(phone, { title: 'A', galleryAssetId: 'asset-marker' });
    await advancePastSync(phone);
    assert.equal(phone.getHistoryEntries()[0].galleryAssetId, 'asset-marker');
    assert.doesNotMatch(JSON.stringify(phone.listCalls('PUT /history')[0]), /asset-marker/);
  });

  test('five pages are stored in one write, which keeps the time linear', async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    await saveEntriesWithoutThumbnails(phone, 1000);
    const otherPhone = await signInOnOtherPhone(phone);
    const isHistoryWrite = ({ argument: [[key]] }) => key.startsWith('history');
    assert.equal(otherPhone.getHistoryEntries().length, 1000);
    assert.equal(otherPhone.listCalls('storage.multiSet').filter(isHistoryWrite).length, 1);
  });
});

describe('triggers', () => {
  const TRIGGERS = {
    'at launch': launchApp,
    'on return to the app': (phone) => [false, true].forEach(phone.setForeground),
    'when the network comes back': async (phone) => {
      phone.setNetwork(OFFLINE);
      await advancePastSync(phone);
      phone.setNetwork(WIFI);
    },
  };
  for (const [description, triggerSync] of Object.entries(TRIGGERS)) {
    test(`sync runs ${description}`, async (testContext) => {
      const phone = await startPhoneWithAccount(testContext);
      await saveEntry(await signInOnOtherPhone(phone), { title: 'A' });
      await advancePastSync(phone);
      assert.deepEqual(listTitles(phone), []);
      await triggerSync(phone);
      await advancePastSync(phone);
      assert.deepEqual(listTitles(phone), ['A']);
    });
  }

  test('a synced phone sends nothing more', async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    await saveEntry(phone, { title: 'A' });
    await advancePastSync(phone);
    phone.device.calls.length = 0;
    await phone.clock.advanceBy(30 * MINUTE_MS);
    assert.deepEqual(phone.device.calls, []);
  });
});

describe('failures', () => {
  test('syncNow rejects during an outage, and a retry follows by itself', async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    phone.device.isServerReachable = false;
    await saveEntry(phone, { title: 'A' });
    await assert.rejects(syncNow(phone), { code: 'server_error' });
    phone.device.isServerReachable = true;
    await phone.clock.advanceBy(MINUTE_MS);
    assert.deepEqual(await listAccountTitles(phone), ['A']);
  });

  test('an interrupted pull keeps its pages and continues after them', async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    await saveEntriesWithoutThumbnails(phone, 300);
    const stopIntercepting = interceptRequests(phone, /since=/, () =>
      buildRefusal(503, 'server_error'),
    );
    const otherPhone = await signInOnOtherPhone(phone);
    assert.equal(otherPhone.getHistoryEntries().length, 200);
    stopIntercepting();
    otherPhone.device.calls.length = 0;
    await syncNow(otherPhone);
    assert.equal(otherPhone.getHistoryEntries().length, 300);
    assert.equal(otherPhone.listCalls('GET /history').length, 1);
  });

  test('an entry that breaks the schema stays local and blocks no other', async (testContext) => {
    const phone = await startPhone(testContext);
    await saveEntry(phone, { title: 'Bad', sizeBytes: -1 });
    await saveEntry(phone, { title: 'Good' });
    await runAccountAction(phone, 'createAccount');
    assert.deepEqual(
      [listTitles(phone), await listAccountTitles(phone)],
      [['Bad', 'Good'], ['Good']],
    );
  });

  test('an entry that the server refuses blocks no other', async (testContext) => {
    const phone = await startPhone(testContext);
    for (const title of ['A', 'B', 'Bad', 'C', 'D']) await saveEntry(phone, { title });
    interceptRequests(phone, /history\?/, (sendToBackend, { body }) =>
      body?.entries.some(({ title }) => title === 'Bad')
        ? buildRefusal(400, 'bad_request')
        : sendToBackend(),
    );
    await runAccountAction(phone, 'createAccount');
    assert.deepEqual(await listAccountTitles(phone), ['A', 'B', 'C', 'D']);
  });

  test('entries that could not be stored are pulled again', async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    await saveEntry(await signInOnOtherPhone(phone), { title: 'A' });
    await advancePastSync(phone);
    phone.device.serviceErrors.set('storage.multiSet', new Error('The disk is full.'));
    await assert.rejects(syncNow(phone));
    phone.device.serviceErrors.clear();
    await syncNow(phone);
    assert.deepEqual(listTitles(phone), ['A']);
  });
});

describe('thumbnails', () => {
  test('reach the second phone', async (testContext) => {
    const phone = await startPhone(testContext);
    for (let index = 0; index < 20; index += 1) await saveEntry(phone, { title: `Clip ${index}` });
    await runAccountAction(phone, 'createAccount');
    assert.deepEqual((await signInOnOtherPhone(phone)).device.thumbnails, phone.device.thumbnails);
  });

  test('are deleted with an entry that another phone removed', async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    const id = await saveEntry(phone, { title: 'A' });
    await deleteEntry(await signInOnOtherPhone(phone), id);
    await advancePastSync(phone);
    await syncNow(phone);
    assert.deepEqual([listTitles(phone), phone.device.thumbnails.size], [[], 0]);
  });

  test('do not hold back entries when a transfer hangs', async (testContext) => {
    const phone = await startPhoneWithAccount(testContext);
    interceptRequests(phone, /thumbnail/, () => new Promise(() => {}));
    await saveEntry(phone, { title: 'A' });
    await advancePastSync(phone);
    await saveEntry(phone, { title: 'B' });
    assert.deepEqual(await listAccountTitles(phone), ['A', 'B']);
  });

  test('are not sent again after a refusal, which blocks no other', async (testContext) => {
    const phone = await startPhone(testContext);
    const [goodId, badId] = [
      await saveEntry(phone, { title: 'A' }),
      await saveEntry(phone, { title: 'B' }),
    ];
    interceptRequests(phone, new RegExp(badId), () => buildRefusal(413, 'too_large'));
    await runAccountAction(phone, 'createAccount');
    await syncNow(phone);
    assert.deepEqual([...(await signInOnOtherPhone(phone)).device.thumbnails.keys()], [goodId]);
    assert.equal(phone.listCalls(`PUT /history/${badId}/thumbnail`).length, 1);
  });
});
