import {createTestPhone} from '@dev/testing/createTestPhone';
import {mapWageKinds} from '@domain/payroll/wageTypes';
import {saveWageNumbers} from './wageTypes';

test.each([
  ['an unchanged number', {}, []],
  ['a new number', {hotel: '1022'}, ['create']],
  ['a changed number', {mileage: '1006'}, ['update']],
  ['a cleared number', {mileage: ''}, ['delete']],
])(
  'saving %s queues only its own change',
  async (_name, changes, expectedOperations) => {
    const phone = await createTestPhone();
    phone.server.storeRecord('wageType', {
      id: 'type-1',
      kind: 'mileage',
      number: '1005',
    });
    await phone.syncRecords();

    await phone.dispatch(
      saveWageNumbers({...mapWageKinds(() => ''), mileage: '1005', ...changes}),
    );

    expect(phone.listOutboxItems().map(item => item.op)).toEqual(
      expectedOperations,
    );
  },
);
