import {getNextService} from './service';

test.each([
  [null, null],
  [{}, null],
  [{nextServiceHours: 4250}, {status: 'planned', remainingHours: 32}],
  [{nextServiceHours: 4218}, {status: 'dueSoon', remainingHours: 0}],
  [{nextServiceOn: '2026-05-04'}, {status: 'dueSoon', date: '2026-05-04'}],
  [
    {nextServiceHours: 4200, nextServiceOn: '2026-05-10'},
    {status: 'overdue', remainingHours: -18},
  ],
  [
    {nextServiceHours: 5000, nextServiceOn: '2026-05-03'},
    {status: 'overdue', date: '2026-05-03'},
  ],
])('the limits %j give %j', (lastService, expected) => {
  expect(
    getNextService(lastService, {hoursMeter: 4218, today: '2026-05-04'}),
  ).toEqual(expected);
});
