import {runFormSchema} from './runForm';

test.each([
  [{value: ''}, 'errors.answer_required'],
  [{value: 'notOk', comment: ''}, 'errors.answer_comment_required'],
  [{value: 'notOk', comment: ' \n\u00a0'}, 'errors.answer_comment_required'],
])('answer %j is refused with %s', (answer, expectedMessage) => {
  expect(() => runFormSchema.validateSync({answers: [answer]})).toThrow(
    expectedMessage,
  );
});

test.each(['ok', 'na'])('value %s needs no comment', value => {
  expect(runFormSchema.isValidSync({answers: [{value}]})).toBe(true);
});

test.each([
  ['4 120,5', 4120.5],
  ['', undefined],
])('hours meter %j is read as %s', (hoursMeter, expected) => {
  expect(runFormSchema.cast({hoursMeter}).hoursMeter).toBe(expected);
});
