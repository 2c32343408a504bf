import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {describeMachine, getMachineIcon} from '@domain/machines/machineTypes';
import {useToday} from '@hooks/useNow';
import {useMachineStatusesQuery} from '@redux/machines/queries';
import {MachineStatusBadge} from './MachineStatusBadge';
import {MACHINE_ROUTES} from './routes';

/** Other props go to `ListRow`. */
export function MachineRow({machine, ...rowProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status = machine.status} = useMachineStatusesQuery(useToday(), {
    selectFromResult: ({data}) => ({status: data?.[machine.id]}),
  });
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
