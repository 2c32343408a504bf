import {useNavigation} from '@react-navigation/native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {joinTexts} from '@domain/text';
import {maintenancePresenter} from './presenters';
import {useMaintenanceTexts} from './useMaintenanceTexts';

export const MAINTENANCE_APPEARANCES = {
  service: {icon: 'oil', accent: 'machines'},
  repair: {icon: 'wrench-outline', accent: 'safetyForms'},
  release: {icon: 'lock-open-check-outline', accent: 'checklists'},
};

export function MaintenanceRow({maintenance}) {
  const navigation = useNavigation();
  const {kind, date, hoursAt, cost} = useMaintenanceTexts(maintenance);
  const lines = [`${kind} · ${date}`, joinTexts([hoursAt, cost])];
  return (
    <ListRow
      leading={<AccentIcon {...MAINTENANCE_APPEARANCES[maintenance.kind]} />}
      title={maintenance.description}
      subtitle={joinTexts(lines, '\n')}
      badges={
        maintenance.syncState !== 'synced' && (
          <SyncStateBadge record={maintenance} />
        )
      }
      onPress={() =>
        navigation.navigate(
          ...maintenancePresenter.getEditDestination(maintenance),
        )
      }
    />
  );
}
