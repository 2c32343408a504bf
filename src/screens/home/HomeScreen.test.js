import {screen} from '@testing-library/react-native';
import jsxRuntime from 'react/jsx-runtime';
import {COLLEAGUE, createRegisters} from '@dev/testing/history';
import {
  createLoggedPhone,
  renderApp,
  resumeApp,
  runAndSettle,
} from '@dev/testing/renderApp';
import {createEntry, MONDAY} from '@dev/testing/timeEntries';

const RUNNING = {status: 'running', end: undefined};

/** Resolves to the names of the components and views for which `operation` creates an element. */
async function listRenderedNames(operation) {
  const spies = ['jsx', 'jsxs'].map(name => jest.spyOn(jsxRuntime, name));
  await operation();
  const types = spies.flatMap(spy => spy.mock.calls.map(([type]) => type));
  spies.forEach(spy => spy.mockRestore());
  return types.map(type => type.displayName ?? type.name);
}

function pullColleagueClockIn() {
  phone.server.storeRecord(
    'timeEntry',
    createEntry(MONDAY, '07:00-15:00', {...RUNNING, userId: COLLEAGUE.id}),
  );
  return resumeApp(phone);
}

let phone;

beforeEach(async () => {
  phone = await createLoggedPhone('supervisor', {
    ...createRegisters(),
    timeEntry: [createEntry(MONDAY, '06:00-15:00', RUNNING)],
  });
  await renderApp(phone);
});

test('a second on the running clock renders its own text and nothing else', async () => {
  const names = await listRenderedNames(() =>
    runAndSettle(() => {
      phone.advanceClock(1000);
      jest.advanceTimersByTime(1000);
    }),
  );

  expect(screen.getByText('1:00:01')).toBeVisible();
  expect(names).toEqual(['AppText', 'Text']);
});

test('Home parses none of the other people and machines of a large firm', () => {
  expect(phone.reads.filter(read => read.recordCount > 1)).toEqual([]);
});

test("a colleague's clock-in does not render the clock card", async () => {
  const names = await listRenderedNames(pullColleagueClockIn);

  expect(await phone.listRecords('timeEntry')).toHaveLength(2);
  expect(names).not.toContain('HeroCard');
});

test("a colleague's clock-in reads neither the user's time bank nor the machines", async () => {
  phone.reads.length = 0;

  await pullColleagueClockIn();

  const parameters = phone.reads.flatMap(read => read.parameters);
  expect(parameters).toContain('timeEntry');
  expect(parameters).not.toContain('timeBankAdjustment');
  expect(parameters).not.toContain('machine');
});

test('the clock stops when its entry is deleted on the server', async () => {
  const [entry] = await phone.listRecords('timeEntry');
  phone.server.deleteRecord('timeEntry', entry.id);

  await resumeApp(phone);

  expect(screen.getByText('Not clocked in')).toBeVisible();
});

test('a pull with no changes visits no record', async () => {
  phone.reads.length = 0;

  await resumeApp(phone);

  const recordReads = phone.reads.filter(({sql}) =>
    sql.includes('FROM records'),
  );
  expect(recordReads).not.toEqual([]);
  expect(recordReads.filter(read => read.visitedRowCount > 0)).toEqual([]);
});
