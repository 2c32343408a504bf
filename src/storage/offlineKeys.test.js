import {createTestPhone} from '@dev/testing/createTestPhone';
import {receiveRecords} from '@dev/testing/timeEntries';
import {processMissingOfflineKeys} from './offlineKeys';

let phone;

function receiveSignature(id, key) {
  return receiveRecords(phone, {
    safetyFormSignature: [{id, key, signedAt: '2026-05-04T05:00:00Z'}],
  });
}

/** Resolves to the keys that a pass is asked to download. */
async function runPass({isComplete}) {
  let requestedKeys = [];
  await processMissingOfflineKeys(phone.workspace, async keys => {
    requestedKeys = keys;
    return isComplete;
  });
  return requestedKeys;
}

beforeEach(async () => {
  phone = await createTestPhone();
  await receiveSignature('signature-1', 'first.png');
});

test.each([
  ['a new record', 'signature-2'],
  ['a changed record', 'signature-1'],
])('the pass after a complete one reads only %s', async (_name, id) => {
  await runPass({isComplete: true});

  await receiveSignature(id, 'second.png');

  expect(await runPass({isComplete: true})).toEqual(['second.png']);
});

test('the pass after an incomplete one reads its keys again', async () => {
  await runPass({isComplete: false});

  expect(await runPass({isComplete: true})).toEqual(['first.png']);
});
