import {AccentIcon} from '@components/cards/AccentIcon';
import {findStarterKey} from '@domain/checklists/starterTexts';
import {KIND_APPEARANCES} from './appearances';

const STARTER_ICONS = {
  scaffolding: 'fence',
  trenching: 'shovel',
  workAtHeight: 'ladder',
  hotWork: 'fire',
  lifting: 'crane',
  electricalWork: 'lightning-bolt-outline',
  concretePour: 'wall',
  roadWorks: 'traffic-cone',
  confinedSpace: 'storage-tank-outline',
  farmRound: 'barn',
};

/** The icon of a template or run: that of the starter template with its `name`, or else of its `kind`. */
export function ChecklistIcon({kind, name}) {
  const {icon, accent} = KIND_APPEARANCES[kind];
  return (
    <AccentIcon
      icon={STARTER_ICONS[findStarterKey(name)] ?? icon}
      accent={accent}
    />
  );
}
