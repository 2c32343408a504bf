import {createEntry, MONDAY} from '@dev/testing/timeEntries';
import {toInstant} from '../calendar';
import {listEntryEvents} from './entryHistory';

const RUNNING = {status: 'running', end: undefined};

function createRevision(fields) {
  return {
    op: 'update',
    superseded: false,
    record: createEntry(MONDAY, '07:00-15:00', fields),
  };
}

test('each step of an entry is named, newest first', () => {
  const revisions = [
    RUNNING,
    {},
    {status: 'submitted'},
    {rejectReason: 'No break'},
    {breakMin: 30},
    {breakMin: 30, status: 'approved'},
    {breakMin: 45, status: 'approved'},
  ].map(createRevision);

  expect(listEntryEvents(revisions).map(event => event.action)).toEqual([
    'corrected',
    'approved',
    'edited',
    'rejected',
    'submitted',
    'clockedOut',
    'clockedIn',
  ]);
});

test('an event lists the fields that changed', () => {
  const revisions = [{}, {end: toInstant(MONDAY, '15:30')}].map(createRevision);

  expect(listEntryEvents(revisions)[0].changes).toEqual([
    {field: 'end', before: '15:00', after: '15:30'},
  ]);
});

test('adding the position is not an event', () => {
  const revisions = [RUNNING, {...RUNNING, startLat: 63}].map(createRevision);

  expect(listEntryEvents(revisions)).toHaveLength(1);
});

test('a superseded write is not the base of the next change', () => {
  const revisions = [
    createRevision({}),
    {...createRevision({breakMin: 60}), superseded: true},
    createRevision({breakMin: 30}),
  ];

  expect(listEntryEvents(revisions)[0].changes).toMatchObject([
    {before: '0', after: '30'},
  ]);
});
