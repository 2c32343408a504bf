import {
  canChangeAssignee,
  canEditReport,
  changeStatus,
  createDeviation,
  isOverdue,
  listNextActions,
  sortByDueDate,
} from './deviation';

const NOW = '2026-05-04T05:00:00.000Z';
const USERS = {
  reporter: {id: 'reporter', role: 'worker'},
  assignee: {id: 'assignee', role: 'worker'},
  supervisor: {id: 'supervisor', role: 'supervisor'},
};

function buildDeviation(fields) {
  return createDeviation({user: USERS.reporter, now: NOW, ...fields});
}

test.each([
  ['reporter', 'open', 'assignee', ['comment']],
  ['assignee', 'open', 'assignee', ['start', 'comment']],
  ['assignee', 'inProgress', 'assignee', ['comment']],
  ['assignee', 'closed', 'assignee', ['comment']],
  ['supervisor', 'open', undefined, ['assign', 'close']],
  ['supervisor', 'open', 'supervisor', ['start', 'close']],
  ['supervisor', 'inProgress', 'assignee', ['close', 'comment']],
  ['supervisor', 'closed', 'assignee', ['comment', 'reopen']],
])(
  'the %s of a deviation with status %s and assigneeId %s is offered %j',
  (userName, status, assigneeId, expected) => {
    const deviation = buildDeviation({status, assigneeId});

    expect(listNextActions(deviation, USERS[userName])).toEqual(expected);
  },
);

test.each([
  ['reporter', {}, true],
  ['reporter', {status: 'inProgress'}, false],
  ['reporter', {status: 'inProgress', syncState: 'failed'}, true],
  ['supervisor', {}, false],
])('canEditReport for the %s with %j is %s', (userName, fields, expected) => {
  expect(canEditReport(buildDeviation(fields), USERS[userName])).toBe(expected);
});

test.each([
  [undefined, true],
  ['reporter', true],
  ['supervisor', false],
])(
  'canChangeAssignee for the reporter with assignedById %s is %s',
  (assignedById, expected) => {
    const deviation = buildDeviation({assignedById});

    expect(canChangeAssignee(deviation, USERS.reporter)).toBe(expected);
  },
);

test.each([
  [{dueOn: '2026-05-03'}, true],
  [{dueOn: '2026-05-04'}, false],
  [{dueOn: '2026-05-03', status: 'closed'}, false],
  [{}, false],
])('isOverdue on 4 May with %j is %s', (fields, expected) => {
  expect(isOverdue(buildDeviation(fields), '2026-05-04')).toBe(expected);
});

test('closing again after reopening sets a new closedAt', () => {
  const later = '2026-05-06T05:00:00.000Z';
  const closed = changeStatus(buildDeviation(), 'closed', NOW);
  const reopened = changeStatus(closed, 'open', NOW);

  expect(changeStatus(reopened, 'closed', later).closedAt).toBe(later);
});

test('deviations without a due date sort last', () => {
  const deviations = [{}, {dueOn: '2026-06-01'}, {dueOn: '2026-05-01'}];

  expect(sortByDueDate(deviations).map(({dueOn}) => dueOn)).toEqual([
    '2026-05-01',
    '2026-06-01',
    undefined,
  ]);
});
