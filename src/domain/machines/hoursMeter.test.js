import {toInstant} from '../calendar';
import {getHoursMeter, meterHours} from './hoursMeter';

const MACHINE = {hoursMeter: 4000, hoursMeterAt: toInstant('2026-04-01')};
const RUN = {hoursMeter: 4218, submittedAt: toInstant('2026-05-04', '07:00')};

test('a later check replaces a higher reading', () => {
  expect(getHoursMeter(MACHINE, {run: {...RUN, hoursMeter: 12}})).toBe(12);
});

test('a correction on the machine replaces the reading of an earlier check', () => {
  const machine = {hoursMeter: 421, hoursMeterAt: toInstant('2026-05-05')};

  expect(getHoursMeter(machine, {run: RUN})).toBe(421);
});

test.each([
  ['2026-05-04', 4100],
  ['2026-05-03', 4218],
])(
  'maintenance dated %s and entered after the check gives %d',
  (date, expected) => {
    const maintenance = {
      date,
      hoursAt: 4100,
      createdAt: toInstant('2026-05-04', '12:00'),
    };

    expect(getHoursMeter(MACHINE, {run: RUN, maintenance})).toBe(expected);
  },
);

test('a reading may have a space and a decimal comma', () => {
  expect(meterHours.validateSync('4 218,5')).toBe(4218.5);
});

test.each(['4,200', '4.218'])(
  'the reading %s is refused instead of read as 4 hours',
  typed => {
    expect(() => meterHours.validateSync(typed)).toThrow(
      'errors.thousands_separator',
    );
  },
);
