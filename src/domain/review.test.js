import {canEditRecord, canReviewRecord} from './review';

const RECORD = {userId: 'owner', status: 'submitted', syncState: 'synced'};

test.each([
  ['owner', 'worker', {status: 'draft'}, true],
  ['owner', 'worker', {status: 'submitted'}, false],
  ['owner', 'worker', {status: 'submitted', syncState: 'failed'}, true],
  ['owner', 'supervisor', {status: 'approved'}, false],
  ['other', 'supervisor', {status: 'draft'}, false],
  ['other', 'admin', {status: 'approved'}, true],
])('user %s with role %s may edit %j: %s', (id, role, fields, expected) => {
  expect(canEditRecord({...RECORD, ...fields}, {id, role})).toBe(expected);
});

test.each([
  ['other', 'worker', 'submitted', false],
  ['other', 'supervisor', 'submitted', true],
  ['other', 'supervisor', 'draft', false],
  ['owner', 'supervisor', 'submitted', false],
  ['owner', 'admin', 'submitted', true],
])(
  'user %s with role %s may review a %s record: %s',
  (id, role, status, expected) => {
    expect(canReviewRecord({...RECORD, status}, {id, role})).toBe(expected);
  },
);
