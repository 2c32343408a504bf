import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {describeMachine, getMachineIcon} from '@domain/machines/machineTypes';
import {useToday} from '@hooks/useNow';
import {useMachineStatusQuery} from '@redux/machines/queries';
import {MachineStatusBadge} from './MachineStatusBadge';
import {MACHINE_ROUTES} from './routes';

/** It reads the machine's status, unless its list passes `knownStatus`. Other props go to `ListRow`. */
export function MachineRow({machine, knownStatus, ...rowProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentData: queriedStatus} = useMachineStatusQuery(
    {machineId: machine.id, today: useToday()},
    {skip: Boolean(knownStatus)},
  );
  const status = knownStatus ?? queriedStatus ?? machine.status;
  return (
    <ListRow
      leading={
        <AccentIcon
          icon={getMachineIcon(machine)}
          accent={status === 'outOfService' ? 'deviations' : 'machines'}
        />
      }
      title={machine.name}
      subtitle={describeMachine(t, machine)}
      badges={
        <>
          <MachineStatusBadge status={status} />
          <SyncStateBadge record={machine} />
        </>
      }
      onPress={() =>
        navigation.navigate(MACHINE_ROUTES.card, {machineId: machine.id})
      }
      {...rowProps}
    />
  );
}
