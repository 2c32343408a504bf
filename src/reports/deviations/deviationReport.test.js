import {createReportContext} from '@dev/testing/createReportContext';
import {
  createTestPhone,
  START_TIME,
  TEST_USER,
} from '@dev/testing/createTestPhone';
import {createDeviation} from '@domain/deviations/deviation';
import {buildDeviationReport} from './deviationReport';

async function buildBlocks(deviationFields, commentFields) {
  const phone = await createTestPhone();
  const deviation = createDeviation({
    user: TEST_USER,
    now: START_TIME,
    syncState: 'synced',
    ...deviationFields,
  });
  phone.server.storeRecord('deviationEvent', {
    id: 'comment-1',
    deviationId: deviation.id,
    userId: TEST_USER.id,
    kind: 'comment',
    text: 'Stitched',
    createdAt: START_TIME,
    ...commentFields,
  });
  await phone.syncRecords();
  const context = createReportContext(phone, 'en');
  return (await buildDeviationReport(context, deviation)).blocks.filter(
    Boolean,
  );
}

test.each([
  ['hazard', false, false],
  ['hazard', true, true],
  ['incident', false, true],
])(
  'type %s with a comment whose isConfidential is %s has the confidentiality notice: %s',
  async (type, isConfidential, expected) => {
    const blocks = await buildBlocks({type}, {isConfidential});

    expect(blocks.some(block => block.type === 'notice')).toBe(expected);
  },
);

test('the report of an unsynced deviation notes that its timeline may be incomplete', async () => {
  const blocks = await buildBlocks({syncState: 'pending'});

  expect(blocks.at(-1).text).toMatch(/^Changes that were not yet synced/);
});
