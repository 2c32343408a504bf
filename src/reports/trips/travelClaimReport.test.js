import {calculateAllowance} from '@domain/trips/allowance';
import {createFormatters} from '@translations/formatters';
import {createI18n} from '@translations/i18n';
import shared from '../../../server/testdata/allowance-cases.json';
import {buildTravelClaimReport} from './travelClaimReport';

const i18n = createI18n('en');
const context = {
  t: i18n.t,
  format: createFormatters(i18n, '2026-06-01'),
  reader: {
    getRecord: async (entity, id) => (entity === 'user' ? {name: id} : null),
  },
};

function createTrip(userId, fields) {
  const trip = {...shared.trip, userId, km: 100, ...fields};
  return {...trip, ...calculateAllowance(trip, shared.rates)};
}

async function readFirstTable(trips) {
  const {blocks} = await buildTravelClaimReport(context, trips);
  const {rows} = blocks.find(block => block.type === 'table');
  return rows.map(row => row.cells.map(cell => cell.text));
}

test('a claim shows how each amount is calculated', async () => {
  const fields = {passengers: 2, endTime: '14:00', providedMeals: [['lunch']]};

  expect(await readFirstTable([createTrip('Kari', fields)])).toEqual([
    ['Mileage', '100 km × 3.50', '350.00'],
    ['2 passengers', '2 × 100 km × 1.00', '200.00'],
    ['Per diem, 6–12 hours', '1 × 140.00 (after 30% for meals)', '140.00'],
    ['Total', '', '690.00'],
  ]);
});

test('the claims of several employees start with their totals', async () => {
  const trips = ['Kari', 'Jan', 'Kari'].map(userId => createTrip(userId));

  expect(await readFirstTable(trips)).toEqual([
    ['Kari', 'kr 700.00'],
    ['Jan', 'kr 350.00'],
    ['Total', 'kr 1,050.00'],
  ]);
});
