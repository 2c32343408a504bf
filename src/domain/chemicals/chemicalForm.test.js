import {applyLabel, hasLabelValues, toChemicalFormValues} from './chemicalForm';

test.each([
  ['FARE', 'danger'],
  ['Advarsel', 'warning'],
  ['Warning', 'warning'],
  ['', ''],
])('the stored signal word %j selects %j', (signalWord, expectedValue) => {
  expect(toChemicalFormValues({signalWord}).signalWord).toBe(expectedValue);
});

test.each([
  [{sdsKey: 'key.pdf'}, false],
  [{pictograms: ['GHS02']}, true],
])('hasLabelValues with %j is %s', (fields, expected) => {
  expect(hasLabelValues(toChemicalFormValues(fields))).toBe(expected);
});

test('a sheet that lacks fields keeps the names, but not the date or the hazards', () => {
  const values = toChemicalFormValues({
    product: 'Aceton',
    supplier: 'Kjemi AS',
    revisedOn: '2020-01-01',
    hStatements: ['H225'],
  });

  expect(
    applyLabel(values, {product: '', supplier: '', hStatements: []}),
  ).toEqual({...values, revisedOn: '', hStatements: []});
});
