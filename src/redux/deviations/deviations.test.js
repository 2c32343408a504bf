import {
  createTestPhone,
  START_TIME,
  TEST_USER,
} from '@dev/testing/createTestPhone';
import {refuseItems} from '@dev/testing/responses';
import {listTimelineEntries} from '@domain/deviations/descriptions';
import {createDeviation} from '@domain/deviations/deviation';
import {createI18n} from '@translations/i18n';
import {listAssignedDeviations, readDeviationDetails} from './deviationReads';
import {saveComment, startWork} from './deviationWrites';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function receiveDeviation(fields) {
  const deviation = createDeviation({
    user: TEST_USER,
    now: START_TIME,
    ...fields,
  });
  phone.server.storeRecord('deviation', deviation);
  await phone.syncRecords();
  return phone.getRecord('deviation', deviation.id);
}

test('only unresolved deviations of the assignee are listed as assigned', async () => {
  const assigneeId = TEST_USER.id;
  await receiveDeviation({assigneeId, status: 'closed'});
  await receiveDeviation({assigneeId: 'user-2'});
  const expected = await receiveDeviation({assigneeId, status: 'inProgress'});

  expect(
    await listAssignedDeviations(phone.workspace.reader, assigneeId),
  ).toEqual([expected]);
});

test('events of one instant are listed in the order in which the server wrote them', async () => {
  const events = [
    {id: 'c', kind: 'assignee', assigneeId: TEST_USER.id},
    {id: 'b', kind: 'correctiveAction', text: 'Sanded'},
    {id: 'a', kind: 'status', status: 'closed'},
  ];
  phone.server.version = 8;
  events.forEach(event =>
    phone.server.storeRecord('deviationEvent', {
      ...event,
      deviationId: 'deviation-1',
      createdAt: START_TIME,
    }),
  );
  const deviation = await receiveDeviation({id: 'deviation-1'});

  const details = await readDeviationDetails(phone.workspace.reader, deviation);

  expect(
    listTimelineEntries(createI18n('en').t, details).map(({title}) => title),
  ).toEqual([
    'Reported',
    'Assigned to Kari Nordmann',
    'Corrective action set',
    'Deviation closed',
  ]);
});

test('a refused start of work restores the status of the server', async () => {
  const deviation = await receiveDeviation();
  await phone.dispatch(startWork(deviation));

  await phone.syncThrough(refuseItems(phone.server, () => true));

  expect(await phone.getRecord('deviation', deviation.id)).toEqual(deviation);
});

test('a comment on an incident is sent as confidential', async () => {
  const incident = await receiveDeviation({type: 'incident'});

  await phone.dispatch(
    saveComment(incident, {id: 'comment-1', text: 'Stitched', photoKeys: []}),
  );

  expect(phone.listOutboxItems()[0].payload.isConfidential).toBe(true);
});
