import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {hasRole} from '@domain/roles';
import {listSubmissions} from '@redux/approval/approvalReads';
import {APPROVAL_DESTINATION} from './routes';

function OldestWeekRow({item: {week, waitingCount}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<AccentIcon icon="clock-check-outline" accent="hours" />}
      title={t('approval.hoursToApprove')}
      subtitle={`${t('time.week', {number: week.number})} · ${t('approval.waitingCount', {count: waitingCount})}`}
      onPress={() => navigation.navigate(...APPROVAL_DESTINATION)}
    />
  );
}

/** @type {import('@navigation/features').AttentionSource} */
export const submissionsSource = {
  name: 'weekSubmissions',
  entities: ['timeEntry'],
  listItems: async (workspace, {user}) =>
    hasRole(user, 'supervisor') ? listSubmissions(workspace, {limit: 1}) : [],
  Row: OldestWeekRow,
};
