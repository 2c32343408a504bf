import {createEntry, MONDAY} from '@dev/testing/timeEntries';
import {toInstant} from '../calendar';
import {formatTimeRange} from './entries';
import {
  applyEntryFormValues,
  createEntryFormSchema,
  listEntryDates,
  previewEntryFormValues,
  toEntryFormValues,
} from './entryForm';

const ENTRY = createEntry(MONDAY, '07:00-15:00');
const RUNNING_ENTRY = {...ENTRY, end: undefined, status: 'running'};

function submitForm(entry, typedValues) {
  const values = createEntryFormSchema({
    isEndRequired: Boolean(entry.end),
  }).validateSync({...toEntryFormValues(entry), ...typedValues});
  return applyEntryFormValues(entry, values);
}

test('times are read as people type them', () => {
  expect(formatTimeRange(submitForm(ENTRY, {start: '630', end: '15.30'}))).toBe(
    '06:30–15:30',
  );
});

test('an end time before the start time is on the next day', () => {
  expect(submitForm(ENTRY, {start: '23', end: '7'}).end).toBe(
    toInstant('2026-05-05', '07:00'),
  );
});

test('an unedited time in the repeated autumn hour keeps its instant', () => {
  const entry = {
    ...createEntry('2026-10-24', '22:00-02:30'),
    end: '2026-10-25T00:30:00.000Z',
  };

  expect(submitForm(entry, {note: 'Edited'}).end).toBe(entry.end);
});

test.each([
  ['on an ordinary day', '2026-05-04T05:00:00Z', '2026-05-05T05:00:00Z'],
  ['into summer time', '2026-03-28T06:00:00Z', '2026-03-29T06:00:00Z'],
])('editing the note of 24 hours %s keeps the end', (_name, start, end) => {
  const entry = {...ENTRY, date: start.slice(0, 10), start, end};

  expect(submitForm(entry, {note: 'Edited'}).end).toBe(end);
});

test('work needs a project', () => {
  expect(() => submitForm(ENTRY, {projectId: ''})).toThrow(
    'errors.project_required',
  );
});

test('an absence has no project', () => {
  expect(submitForm(ENTRY, {kind: 'vacation'}).projectId).toBeUndefined();
});

test('a running entry keeps running without an end time', () => {
  expect(submitForm(RUNNING_ENTRY, {start: '6'}).status).toBe('running');
});

describe('a break in progress', () => {
  const breakStartedAt = toInstant(MONDAY, '11:00');
  const entry = {...RUNNING_ENTRY, breakMin: 10, breakStartedAt};

  test('needs its length when the entry ends', () => {
    expect(() => submitForm(entry, {end: '15'})).toThrow(
      'errors.open_break_required',
    );
  });

  test('lasts the typed minutes, not until the end time', () => {
    expect(submitForm(entry, {end: '15', openBreakMin: '30'})).toMatchObject({
      status: 'draft',
      breakMin: 40,
      breakStartedAt: undefined,
    });
  });

  test('continues when only the note is edited', () => {
    expect(submitForm(entry, {note: 'Rock'})).toMatchObject({breakStartedAt});
  });
});

test('an absence period skips weekends and public holidays', () => {
  expect(
    listEntryDates({
      kind: 'vacation',
      date: '2026-05-13',
      lastDate: '2026-05-18',
    }),
  ).toEqual(['2026-05-13', '2026-05-15', '2026-05-18']);
});

test('an absence period may not end before it starts', () => {
  expect(() =>
    submitForm(ENTRY, {kind: 'vacation', lastDate: '2026-05-01'}),
  ).toThrow('errors.invalid_absence_period');
});

test('the hidden last day of an absence does not block work', () => {
  expect(submitForm(ENTRY, {lastDate: '2030-01-01'})).toEqual(ENTRY);
});

test('incomplete values have no preview', () => {
  const values = {...toEntryFormValues(ENTRY), end: '25'};

  expect(previewEntryFormValues(ENTRY, values)).toBeNull();
});
