import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {ChoiceGroup} from '@components/inputs/ChoiceGroup';
import {AppText} from '@components/text/AppText';
import {LabelledText} from '@components/text/LabelledText';
import {areComparable} from '@domain/payroll/exports';
import {capitalizeText} from '@translations/formatters';
import {usePayrollFormat} from './usePayrollFormat';

const MAX_LISTED_EXPORT_COUNT = 3;

/** Names the earlier exports of the selected dates, and chooses whether the file repeats them. */
export function OverlapCard({selection, summary, onChange}) {
  const {overlappingExports, rowCount} = summary;
  const {t} = useTranslation();
  const {formatPayrollPeriod, formatRelativeDateTime} = usePayrollFormat();
  const hasChoice = overlappingExports.some(earlier =>
    areComparable(earlier, selection),
  );
  return (
    <Card>
      <Banner
        tone="warning"
        icon="history"
        message={t('payroll.overlap', {count: overlappingExports.length})}
      />
      {overlappingExports.slice(-MAX_LISTED_EXPORT_COUNT).map(earlier => (
        <LabelledText
          key={earlier.id}
          label={capitalizeText(formatRelativeDateTime(earlier.exportedAt))}
          value={`${formatPayrollPeriod(earlier)} · ${t(`payroll.formats.${earlier.format}`)}`}
        />
      ))}
      {hasChoice && (
        <ChoiceGroup
          label={t('payroll.scope')}
          options={['unexported', 'all'].map(value => ({
            value,
            label: t(`payroll.scopes.${value}`),
          }))}
          value={selection.scope}
          onChange={scope => onChange({scope})}
        />
      )}
      {rowCount > 0 && (
        <AppText variant="caption" color="muted">
          {t(`payroll.scopeHints.${hasChoice ? selection.scope : 'all'}`)}
        </AppText>
      )}
    </Card>
  );
}
