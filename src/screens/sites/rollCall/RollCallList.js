import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState} from '@components/feedback/EmptyState';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {RecordList} from '@components/lists/RecordList';
import {getOsloTime} from '@domain/calendar';
import {describeOutcome} from '@domain/sites/rollCall';
import {useFormat} from '@hooks/useFormat';
import {SITE_ROUTES} from '../routes';

function ResultRow({rollCall}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayTitle} = useFormat();
  const {id, startedAt, people} = rollCall;
  return (
    <ListRow
      leading={<AccentIcon icon="bullhorn-outline" accent="sites" />}
      title={formatDayTitle(startedAt)}
      subtitle={`${getOsloTime(startedAt)} · ${t('sites.people.count', {count: people.length})}`}
      badges={
        <>
          <StatusBadge {...describeOutcome(t, rollCall)} />
          <SyncStateBadge record={rollCall} />
        </>
      }
      onPress={() =>
        navigation.navigate(SITE_ROUTES.rollCallResult, {rollCallId: id})
      }
    />
  );
}

export function RollCallList({site}) {
  const {t} = useTranslation();
  return (
    <RecordList
      isGrouped
      query={{entity: 'rollCall', parentId: site.id, isDescending: true}}
      renderItem={rollCall => <ResultRow rollCall={rollCall} />}
      empty={
        <EmptyState
          icon="bullhorn-outline"
          accent="sites"
          title={t('sites.rollCall.emptyTitle')}
          message={t('sites.rollCall.emptyHint')}
        />
      }
    />
  );
}
