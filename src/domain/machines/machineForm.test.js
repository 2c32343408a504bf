import {applyMachineFormValues, machineFormSchema} from './machineForm';

const NOW = '2026-05-04T05:00:00.000Z';
const READING = {hoursMeter: 4000, hoursMeterAt: '2026-01-01T00:00:00Z'};

function submitForm(changes) {
  const values = {
    name: 'Volvo',
    hoursMeter: '4218',
    shownHoursMeter: '4218',
    ...changes,
  };
  return applyMachineFormValues(READING, machineFormSchema.cast(values), NOW);
}

test('an edit that does not change the hours meter stores no reading', () => {
  expect(submitForm({name: 'Renamed'})).toMatchObject(READING);
});

test('a corrected hours meter is a reading at the time of the edit', () => {
  expect(submitForm({hoursMeter: '4 000'})).toMatchObject({
    hoursMeter: 4000,
    hoursMeterAt: NOW,
  });
});

test.each([
  [' gravemaskin ', 'excavator'],
  ['Ładowarka kołowa', 'wheelLoader'],
  ['Rundballepresse', 'Rundballepresse'],
])('the type %j is stored as %j', (type, expected) => {
  expect(submitForm({type}).type).toBe(expected);
});
