import {createTestPhone} from '@dev/testing/createTestPhone';
import {receiveRecords} from '@dev/testing/timeEntries';
import {saveWageNumbers} from './wageTypes';

/** Saves a form on a phone that has wage type 1005 for mileage, and resolves to the outbox. */
async function saveForm(originalValues, changes) {
  const phone = await createTestPhone();
  await receiveRecords(phone, {
    wageType: [{id: 'type-1', kind: 'mileage', number: '1005'}],
  });
  await phone.dispatch(
    saveWageNumbers({...originalValues, ...changes}, originalValues),
  );
  return phone.listOutboxItems();
}

test.each([
  ['an unchanged number', {}, []],
  ['a new number', {hotel: '1022'}, ['create']],
  ['a changed number', {mileage: '1006'}, ['update']],
  ['a cleared number', {mileage: ''}, ['delete']],
])(
  'saving %s queues only its own change',
  async (_name, changes, expectedOperations) => {
    const items = await saveForm({mileage: '1005', hotel: ''}, changes);

    expect(items.map(item => item.op)).toEqual(expectedOperations);
  },
);

test('a number that arrived after the form opened is kept', async () => {
  const items = await saveForm({mileage: '', hotel: ''}, {hotel: '1022'});

  expect(items).toMatchObject([{payload: {kind: 'hotel'}}]);
});
