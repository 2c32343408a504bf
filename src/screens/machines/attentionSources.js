import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {
  listMachinesOutOfService,
  listMachinesWithDueChecks,
  listMachinesWithDueService,
} from '@redux/machines/machineReads';
import {MACHINE_STATE_ENTITIES} from '@redux/machines/queries';
import {MachineRow} from './MachineRow';
import {CheckStatusBadge} from './MachineStatusBadge';
import {useNextServiceFigure} from './useNextServiceFigure';
import {useStartCheck} from './useStartCheck';

function OutOfServiceRow({item}) {
  return <MachineRow machine={item} />;
}

/** It opens the check itself, which saves a tap every morning. */
function DueCheckRow({item: machine}) {
  const {t} = useTranslation();
  const startCheck = useStartCheck(machine);
  const {dueCheck} = machine;
  return (
    <MachineRow
      machine={machine}
      subtitle={t(`machines.checks.${dueCheck.kind}.start`)}
      badges={<CheckStatusBadge check={dueCheck} />}
      onPress={() => startCheck(dueCheck.templateId)}
    />
  );
}

function DueServiceRow({item: machine}) {
  const {label, value, color} = useNextServiceFigure(machine.nextService);
  return (
    <MachineRow
      machine={machine}
      subtitle={label}
      badges={<StatusBadge tone={color} icon="wrench-outline" label={value} />}
    />
  );
}

/** @type {import('@navigation/features').AttentionSource[]} */
export const machineAttentionSources = [
  {
    name: 'machinesOutOfService',
    entities: MACHINE_STATE_ENTITIES,
    listItems: ({reader}, {user}) => listMachinesOutOfService(reader, user),
    Row: OutOfServiceRow,
  },
  {
    name: 'machineChecks',
    entities: MACHINE_STATE_ENTITIES,
    listItems: ({reader, userId}, {today}) =>
      listMachinesWithDueChecks(reader, {userId, today}),
    Row: DueCheckRow,
  },
  {
    name: 'machineServices',
    entities: MACHINE_STATE_ENTITIES,
    listItems: ({reader, userId}, {today}) =>
      listMachinesWithDueService(reader, {userId, today}),
    Row: DueServiceRow,
  },
];
