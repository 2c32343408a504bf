import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Row} from '@components/layout/Stack';
import {Figure} from '@components/text/Figure';
import {LabelledText} from '@components/text/LabelledText';
import {getProjectLabel} from '@domain/projects';
import {
  formatTimeRange,
  getDurationMinutes,
  getEntryDate,
} from '@domain/time/entries';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';
import {capitalizeText, formatDuration} from '@translations/formatters';

/** A submitted or approved entry, which its owner can no longer edit. */
export function LockedEntry({entry}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const project = useRecord('project', entry.projectId);
  const job = useRecord('job', entry.jobId);
  const isApproved = entry.status === 'approved';
  return (
    <Screen
      title={capitalizeText(
        formatDate(getEntryDate(entry), 'weekdayDayMonth'),
      )}>
      <ScrollBody>
        <Banner
          tone={isApproved ? 'success' : 'info'}
          icon="lock-outline"
          message={t(
            isApproved ? 'errors.record_approved' : 'errors.record_submitted',
          )}
        />
        <Card>
          <Row wraps>
            <Figure
              label={t(`time.kinds.${entry.kind}`)}
              value={formatDuration(getDurationMinutes(entry))}
            />
            <Figure
              label={t('time.overtime')}
              value={formatDuration(entry.overtimeMin)}
            />
            <Figure
              label={t('time.break')}
              value={formatDuration(entry.breakMin)}
            />
          </Row>
          <LabelledText
            label={t('time.period')}
            value={formatTimeRange(entry)}
          />
          <LabelledText
            label={t('common.project')}
            value={getProjectLabel(project)}
          />
          <LabelledText label={t('time.job')} value={job?.title} />
          <LabelledText label={t('time.note')} value={entry.note} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
