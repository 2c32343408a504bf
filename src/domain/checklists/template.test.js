import {
  duplicateTemplate,
  moveItem,
  sortTemplates,
  TEMPLATE_SCHEMA,
} from './template';

const TEMPLATE = {
  id: 'template-1',
  version: 7,
  name: 'Roofing',
  kind: 'checklist',
  items: [{id: 'item-1', text: 'Guard rails', isCritical: true}],
  isArchived: true,
};

test.each([
  [{name: ' '}, 'errors.required'],
  [{items: []}, 'errors.items_required'],
  [{items: [{id: 'item-1', text: '\n'}]}, 'errors.item_text_required'],
])('a template with %j is refused with %s', (change, expectedMessage) => {
  expect(() => TEMPLATE_SCHEMA.validateSync({...TEMPLATE, ...change})).toThrow(
    expectedMessage,
  );
});

test('a duplicate is a new active record with the same items', () => {
  expect(duplicateTemplate(TEMPLATE, 'Copy')).toEqual({
    id: expect.not.stringMatching(TEMPLATE.id),
    name: 'Copy',
    kind: 'checklist',
    items: [{id: expect.any(String), text: 'Guard rails', isCritical: true}],
    isArchived: false,
  });
});

test.each([
  [0, 1, ['b', 'a', 'c']],
  [2, 1, ['a', 'c', 'b']],
])('moving index %i to %i gives %j', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

test("templates sort by kind, then by their name in the viewer's language", () => {
  const templates = [
    {kind: 'machineDaily', name: 'Daglig kontroll'},
    {kind: 'checklist', name: 'Grøftearbeid'},
    {kind: 'checklist', name: 'Varme arbeider'},
  ];

  expect(sortTemplates(templates, 'en').map(({name}) => name)).toEqual([
    'Varme arbeider',
    'Grøftearbeid',
    'Daglig kontroll',
  ]);
});
