import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '@components/cards/RowGroup';
import {SectionHeader} from '@components/layout/SectionHeader';
import {ROUTES} from '@navigation/routes';
import {groupBy} from '@utils/collections';
import {AttentionRow, useAttentionQuery} from './attention';

// The limit applies to each source, so that many deviations cannot hide an expiring certificate.
const MAX_ROWS_PER_SOURCE = 2;

export function AttentionSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: rows = []} = useAttentionQuery();
  if (rows.length === 0) {
    return null;
  }
  const visibleRows = [
    ...groupBy(rows, row => row.sourceName).values(),
  ].flatMap(sourceRows => sourceRows.slice(0, MAX_ROWS_PER_SOURCE));
  return (
    <>
      <SectionHeader
        title={t('home.attention')}
        actionLabel={
          rows.length > visibleRows.length &&
          t('home.seeAll', {total: rows.length})
        }
        onAction={() => navigation.navigate(ROUTES.attention)}
      />
      <RowGroup>
        {visibleRows.map(row => (
          <AttentionRow key={row.id} row={row} />
        ))}
      </RowGroup>
    </>
  );
}
