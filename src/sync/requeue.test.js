import {selectItemsToRequeue} from './requeue';

const lastError = {code: 'unknown_reference'};
const DRAFT = {payload: {id: 'form-1', status: 'draft'}, lastError};
const FINAL = {payload: {id: 'form-1', status: 'final'}, lastError};
const SIGNATURE = {
  payload: {id: 'signature-1', safetyFormId: 'form-1'},
  lastError,
};

test('a failed item that a later one overwrites is not requeued', () => {
  expect(selectItemsToRequeue([DRAFT, FINAL], () => true)).toEqual([FINAL]);
});

test('an overwritten item is requeued if another record needs it first', () => {
  expect(selectItemsToRequeue([DRAFT, SIGNATURE, FINAL], () => true)).toContain(
    DRAFT,
  );
});

test('an overwritten item is requeued if it was sent back after a restore', () => {
  const resentDraft = {...DRAFT, resend: {ignoredFields: []}};

  expect(selectItemsToRequeue([resentDraft, FINAL], () => true)).toContain(
    resentDraft,
  );
});
