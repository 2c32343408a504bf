import bundle from '@translations/starterTemplates';
import {createId} from '@utils/ids';
import {findStarterKey} from './starterTexts';

/** The items and their order are those of the translation bundle. */
const STARTERS = {
  scaffolding: {criticalItemKeys: ['base', 'ties', 'guardRails']},
  trenching: {criticalItemKeys: ['cables', 'walls']},
  workAtHeight: {criticalItemKeys: ['edges', 'openings', 'harness']},
  hotWork: {criticalItemKeys: ['combustibles', 'extinguishers', 'gas']},
  lifting: {criticalItemKeys: ['weight', 'gear', 'zone']},
  electricalWork: {criticalItemKeys: ['disconnected', 'locked', 'tested']},
  concretePour: {criticalItemKeys: ['formwork', 'pump']},
  roadWorks: {criticalItemKeys: ['plan', 'protection']},
  confinedSpace: {criticalItemKeys: ['atmosphere', 'isolation', 'attendant']},
  farmRound: {criticalItemKeys: ['shafts', 'manure']},
  machineDaily: {
    kind: 'machineDaily',
    criticalItemKeys: ['hydraulics', 'coupler', 'brakes', 'seatBelt'],
  },
  machineWeekly: {
    kind: 'machineWeekly',
    criticalItemKeys: ['bolts', 'pins', 'emergencyStop'],
  },
  machineMonthly: {
    kind: 'machineMonthly',
    criticalItemKeys: ['cracks', 'cab', 'liftingPoint'],
  },
};

export const STARTER_KEYS = Object.keys(STARTERS);

/**
 * Returns a new template with the library's Norwegian texts.
 *
 * @param {string} key One of `STARTER_KEYS`.
 * @returns {import('@api/types').Schemas['ChecklistTemplate']}
 */
export function createStarterTemplate(key) {
  const {kind = 'checklist', criticalItemKeys} = STARTERS[key];
  const {name, items} = bundle.nb.starterTemplates[key];
  return {
    id: createId(),
    name,
    kind,
    items: Object.entries(items).map(([itemKey, text]) => ({
      id: createId(),
      text,
      isCritical: criticalItemKeys.includes(itemKey),
    })),
    isArchived: false,
  };
}

export function isStarterAdded(starter, templates) {
  const key = findStarterKey(starter.name);
  return templates.some(({name}) => findStarterKey(name) === key);
}
