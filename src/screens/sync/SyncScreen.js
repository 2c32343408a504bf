import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from '@components/buttons/IconButton';
import {Banner} from '@components/feedback/Banner';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {shareUnsyncedItems, useSyncOverviewQuery} from '@redux/outbox';
import {selectSyncStatus} from '@redux/syncSlice';
import {AccessBanner} from './AccessBanner';
import {FailedItemCard} from './FailedItemCard';
import {LastSyncedText} from './LastSyncedText';
import {NoticeCard} from './NoticeCard';
import {PendingItemRow} from './PendingItemRow';
import {SyncNowButton} from './SyncNowButton';
import {UploadProgress} from './UploadProgress';

const ACCESS_ERROR_CODES = ['session_expired', 'account_disabled'];

function ConnectionBanner({isOnline, error}) {
  const {t} = useTranslation();
  if (ACCESS_ERROR_CODES.includes(error?.code)) {
    return <AccessBanner />;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      message={t(isOnline ? 'sync.retrying' : 'sync.offline')}
    />
  );
}

// Each entity's presenter has its own hooks, so the key stops the list from reusing a row's state.
function renderRow({id, section, value}) {
  if (section === 'notices') {
    return <NoticeCard key={id} notice={value} />;
  }
  const Component = section === 'failedItems' ? FailedItemCard : PendingItemRow;
  return <Component key={id} item={value} />;
}

function listRows(overview) {
  return ['failedItems', 'notices', 'pendingItems'].flatMap(section =>
    overview[section].map(value => ({
      id: `${section}/${value.id}`,
      section,
      value,
    })),
  );
}

export function SyncScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {isOnline, error, upload} = useSelector(selectSyncStatus);
  const query = useSyncOverviewQuery();
  const hasUnsentItems =
    query.data?.pendingItems.length + query.data?.failedItems.length > 0;
  return (
    <Screen
      title={t('sync.title')}
      actions={
        hasUnsentItems && (
          <IconButton
            icon="export-variant"
            label={t('sync.shareUnsent')}
            onPress={() => dispatch(shareUnsyncedItems())}
          />
        )
      }
      footer={
        <>
          <LastSyncedText />
          <SyncNowButton />
        </>
      }>
      <QueryBoundary query={query}>
        {overview => (
          <VirtualList
            items={listRows(overview)}
            renderItem={renderRow}
            isGrouped={row => row.section === 'pendingItems'}
            getSectionTitle={row => t(`sync.sections.${row.section}`)}
            header={
              !isOnline || error ? (
                <ConnectionBanner isOnline={isOnline} error={error} />
              ) : (
                upload && <UploadProgress {...upload} />
              )
            }
            empty={
              <EmptyState
                icon="cloud-check-outline"
                accent="checklists"
                title={t('sync.allSent')}
                message={t('sync.allSentHint')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
