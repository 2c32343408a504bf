import {addMinutes, toInstant} from '../calendar';
import {closeCheckIn, getClockAction, isOverlong} from './checkIns';

const MORNING = toInstant('2026-05-04', '07:00');
const PROJECT = {id: 'project-1', status: 'active'};

test.each([
  [16 * 60, false],
  [16 * 60 + 1, true],
])('a stay of %d minutes is overlong: %s', (minuteCount, expected) => {
  expect(isOverlong({inAt: MORNING}, addMinutes(MORNING, minuteCount))).toBe(
    expected,
  );
});

test('a check-in from a phone whose clock is ahead ends when it began', () => {
  const closed = closeCheckIn({inAt: MORNING}, addMinutes(MORNING, -3));

  expect(closed.outAt).toBe(MORNING);
});

test.each([
  ['start', PROJECT, null],
  ['running', PROJECT, {projectId: PROJECT.id, start: MORNING}],
  ['switch', PROJECT, {projectId: 'project-2', start: MORNING}],
  ['inactiveProject', {...PROJECT, status: 'completed'}, null],
  [
    'needsEndTime',
    PROJECT,
    {projectId: PROJECT.id, start: addMinutes(MORNING, -24 * 60)},
  ],
])('the clock action is %s', (expected, project, runningEntry) => {
  expect(getClockAction(project, runningEntry, MORNING)).toBe(expected);
});
