import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {AttentionRow, useAttentionQuery} from './attention';

export function AttentionScreen() {
  const {t} = useTranslation();
  const query = useAttentionQuery();
  return (
    <Screen title={t('home.attention')}>
      <QueryBoundary query={query}>
        {rows => (
          <VirtualList
            isGrouped
            items={rows}
            renderItem={row => <AttentionRow row={row} />}
            empty={
              <EmptyState
                icon="check-all"
                accent="checklists"
                title={t('home.noAttention')}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
