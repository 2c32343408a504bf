import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {EmptyState} from '@components/feedback/EmptyState';
import {PeriodStepper} from '@components/inputs/PeriodStepper';
import {Row} from '@components/layout/Stack';
import {Figure} from '@components/text/Figure';
import {useFormat} from '@hooks/useFormat';
import {capitalizeText} from '@translations/formatters';
import {Legend, MonthChart} from './MonthChart';

function PeriodFigures({reportedCount, closedCount, daysToClose}) {
  const {t} = useTranslation();
  return (
    <Row wraps>
      <Figure label={t('safetyOverview.reported')} value={reportedCount} />
      <Figure
        label={t('deviations.statusFilters.closed')}
        value={closedCount}
      />
      <Figure
        label={t('safetyOverview.timeToClose')}
        value={
          daysToClose === null
            ? '–'
            : t('safetyOverview.dayCount', {count: daysToClose})
        }
      />
    </Row>
  );
}

export function PeriodCard({overview, period, isLatest, onMove}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const label = [period.firstDate, period.lastDate]
    .map(date => `${formatDate(date, 'monthShort')} ${date.slice(0, 4)}`)
    .join(' – ');
  return (
    <Card>
      <PeriodStepper
        label={capitalizeText(label)}
        previousLabel={t('safetyOverview.previousPeriod')}
        nextLabel={t('safetyOverview.nextPeriod')}
        isLast={isLatest}
        onMove={onMove}
      />
      {overview.reportedCount > 0 ? (
        <>
          <MonthChart months={overview.months} isLatest={isLatest} />
          <Legend countsByType={overview.countsByType} />
          <PeriodFigures {...overview} />
        </>
      ) : (
        <EmptyState
          icon="chart-bar"
          accent="deviations"
          title={t('safetyOverview.empty')}
          message={t('safetyOverview.emptyHint')}
        />
      )}
    </Card>
  );
}
