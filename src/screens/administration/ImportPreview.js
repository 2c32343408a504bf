import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {Row, Stack} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {AppText} from '@components/text/AppText';
import {Figure} from '@components/text/Figure';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useImportTexts} from './useImportTexts';

/** In the order of the list's sections. */
const OUTCOMES = {
  invalid: {tone: 'danger', icon: 'alert-circle-outline'},
  updated: {tone: 'info', icon: 'pencil-outline'},
  created: {tone: 'success', icon: 'plus'},
  unchanged: {tone: 'neutral', icon: 'check'},
};

function ImportRow({entity, row}) {
  const {t} = useTranslation();
  const {listErrorTexts, listChangeTexts} = useImportTexts(entity);
  const {number, name, email, address, role} = row.values;
  const roleName = role && row.outcome !== 'invalid' && t(`roles.${role}`);
  const appearance = OUTCOMES[row.outcome];
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <ListRow
        isFlush
        title={joinTexts([number, name], ' ') || t('import.unnamed')}
        subtitle={joinTexts([email, roleName, address])}
        badges={
          <StatusBadge
            {...appearance}
            label={t('import.row', {number: row.rowNumber})}
          />
        }
      />
      {[...listErrorTexts(row), ...listChangeTexts(row)].map(text => (
        <AppText key={text} variant="captionStrong" color={appearance.tone}>
          {text}
        </AppText>
      ))}
    </Stack>
  );
}

function ImportSummary({fileName, report: {rows, ignoredColumns}}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  return (
    <>
      <Card>
        <ListRow
          isFlush
          leading={<AccentIcon icon="file-table-outline" accent="checklists" />}
          title={fileName}
          subtitle={t('import.nothingSaved')}
        />
        <Row wraps>
          {['created', 'updated', 'invalid'].map(outcome => {
            const rowCount = rows.filter(row => row.outcome === outcome).length;
            return (
              <Figure
                key={outcome}
                label={t(`import.figures.${outcome}`)}
                value={formatNumber(rowCount)}
                color={rowCount > 0 ? OUTCOMES[outcome].tone : 'muted'}
              />
            );
          })}
        </Row>
      </Card>
      {ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          message={t('import.ignoredColumns', {
            columns: ignoredColumns.join(', '),
          })}
        />
      )}
    </>
  );
}

/** @param {{entity: string, fileName: string, report: import('@api/types').Schemas['ImportReport']}} props */
export function ImportPreview({entity, fileName, report}) {
  const {t} = useTranslation();
  const rows = useMemo(
    () =>
      Object.keys(OUTCOMES)
        .flatMap(outcome => report.rows.filter(row => row.outcome === outcome))
        .map(row => ({...row, id: String(row.rowNumber)})),
    [report],
  );
  return (
    <VirtualList
      isGrouped
      items={rows}
      renderItem={row => <ImportRow entity={entity} row={row} />}
      getSectionTitle={row => t(`import.sections.${row.outcome}`)}
      header={<ImportSummary fileName={fileName} report={report} />}
    />
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 10}});
