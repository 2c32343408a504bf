import {useTranslation} from 'react-i18next';
import {Row} from '@components/layout/Stack';
import {Figure} from '@components/text/Figure';
import {getEntryDate} from '@domain/time/entries';
import {summarizeEntries} from '@domain/time/summary';
import {useNow} from '@hooks/useNow';
import {formatDuration} from '@translations/formatters';
import {listDistinct} from '@utils/collections';

/** Work, overtime, and absence if there is any, or else the number of days. */
export function EntryTotals({entries}) {
  const {t} = useTranslation();
  const {workedMin, overtimeMin, absenceMin} = summarizeEntries(
    entries,
    useNow(),
  );
  return (
    <Row wraps>
      <Figure label={t('time.worked')} value={formatDuration(workedMin)} />
      <Figure label={t('time.overtime')} value={formatDuration(overtimeMin)} />
      {absenceMin > 0 ? (
        <Figure label={t('time.absence')} value={formatDuration(absenceMin)} />
      ) : (
        <Figure
          label={t('time.days')}
          value={listDistinct(entries.map(getEntryDate)).length}
        />
      )}
    </Row>
  );
}
