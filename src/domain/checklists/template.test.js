import {duplicateTemplate, sortTemplates, templateSchema} from './template';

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
  expect(() => templateSchema.validateSync({...TEMPLATE, ...change})).toThrow(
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
