import {RUN_FORM_SCHEMA} from './runForm';

test.each([
  [{value: ''}, 'errors.answer_required'],
  [{value: 'notOk', comment: ''}, 'errors.answer_comment_required'],
  [{value: 'notOk', comment: ' \n\u00a0'}, 'errors.answer_comment_required'],
])('answer %j is refused with %s', (answer, expectedMessage) => {
  expect(() => RUN_FORM_SCHEMA.validateSync({answers: [answer]})).toThrow(
    expectedMessage,
  );
});

test.each(['ok', 'na'])('value %s needs no comment', value => {
  expect(RUN_FORM_SCHEMA.isValidSync({answers: [{value}]})).toBe(true);
});

test.each([
  ['4 120,5', 4120.5],
  ['', undefined],
])('hours meter %j is read as %s', (hoursMeter, expected) => {
  expect(RUN_FORM_SCHEMA.cast({hoursMeter}).hoursMeter).toBe(expected);
});
