import {
  createStarterTemplate,
  STARTER_KEYS,
} from '@domain/checklists/starterTemplates';
import {createId} from '@utils/ids';

const PIPE_LAYING_ITEMS = [
  'Grøftebunn er avrettet og fri for tele og stein',
  'Fundament er lagt ut og komprimert etter tegning',
  'Fall er kontrollert med laser',
  'Muffer og pakninger er rene og riktig montert',
  'Ledningen er målt inn og fotografert før gjenfylling',
  'Søkebånd er lagt over ledningen',
];

export async function seedChecklistTemplates({people}) {
  const templates = await people.ola.saveRecords('checklistTemplate', [
    ...STARTER_KEYS.filter(key => key !== 'confinedSpace').map(
      createStarterTemplate,
    ),
    {
      name: 'Rørlegging før gjenfylling',
      kind: 'checklist',
      items: PIPE_LAYING_ITEMS.map(text => ({id: createId(), text})),
    },
  ]);
  return {templates};
}
