import {
  adjustmentFormSchema,
  toAdjustment,
  toAdjustmentFormValues,
} from './adjustmentForm';

const ADJUSTMENT = {
  id: 'adjustment-1',
  userId: 'user-1',
  kind: 'correction',
  date: '2026-05-04',
  amountMin: -135,
  reason: 'Logged twice',
};

function submitForm(typedValues) {
  return toAdjustment(
    adjustmentFormSchema.validateSync({
      ...toAdjustmentFormValues(ADJUSTMENT),
      ...typedValues,
    }),
  );
}

test('an unedited form saves the same adjustment', () => {
  expect(submitForm({})).toEqual(ADJUSTMENT);
});

test.each([
  ['7,5', '', 450],
  ['7', '30', 450],
  ['', '45', 45],
  ['1 000', '', 60_000],
])('%j hours and %j minutes add %i minutes', (hours, minutes, expected) => {
  expect(submitForm({direction: 'add', hours, minutes}).amountMin).toBe(
    expected,
  );
});

test('a payout subtracts whatever the direction', () => {
  expect(submitForm({kind: 'payout', direction: 'add'}).amountMin).toBe(-135);
});

test.each([
  ['errors.adjustment_empty', {hours: '', minutes: '0'}],
  ['errors.not_number', {hours: 'two'}],
  ['errors.reason_required', {reason: '  '}],
])('the form is blocked with %s', (message, typedValues) => {
  expect(() => submitForm(typedValues)).toThrow(message);
});
