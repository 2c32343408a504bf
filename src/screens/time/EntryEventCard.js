import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {LabelledText} from '@components/text/LabelledText';
import {translatePresetSentences} from '@domain/presets';
import {getProjectLabel} from '@domain/projects';
import {joinTexts} from '@domain/text';
import {formatTimeRange} from '@domain/time/entries';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';

const APPEARANCES = {
  clockedIn: {icon: 'play', accent: 'hours'},
  clockedOut: {icon: 'stop', accent: 'hours'},
  added: {icon: 'plus', accent: 'hours'},
  edited: {icon: 'pencil-outline', accent: 'administration'},
  submitted: {icon: 'send-outline', accent: 'hours'},
  approved: {icon: 'check', accent: 'checklists'},
  rejected: {icon: 'undo-variant', accent: 'deviations'},
  corrected: {icon: 'pencil-outline', accent: 'machines'},
  deleted: {icon: 'trash-can-outline', accent: 'deviations'},
};

const LABEL_KEYS = {
  kind: 'time.kind',
  date: 'common.date',
  start: 'time.start',
  end: 'time.end',
  breakMin: 'time.break',
  projectId: 'common.project',
  jobId: 'time.job',
  note: 'time.note',
};

function useValueText(field, value) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const project = useRecord('project', field === 'projectId' ? value : '');
  const job = useRecord('job', field === 'jobId' ? value : '');
  switch (field) {
    case 'kind':
      return t(`time.kinds.${value}`);
    case 'date':
      return formatDate(value);
    case 'breakMin':
      return `${value} ${t('common.minutesUnit')}`;
    case 'projectId':
      return getProjectLabel(project);
    case 'jobId':
      return job?.title;
    default:
      return value;
  }
}

function FieldChange({field, before, after}) {
  const {t} = useTranslation();
  const beforeText = useValueText(field, before);
  const afterText = useValueText(field, after) || t('entryHistory.removed');
  return (
    <LabelledText
      label={t(LABEL_KEYS[field])}
      value={beforeText ? `${beforeText} → ${afterText}` : afterText}
    />
  );
}

/** @param {{event: import('@domain/time/entryHistory').EntryEvent}} props */
export function EntryEventCard({event}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const author = useRecord('user', event.userId);
  const {action, record} = event;
  return (
    <Card>
      <ListRow
        isFlush
        leading={<AccentIcon {...APPEARANCES[action]} />}
        title={t(`entryHistory.actions.${action}`)}
        subtitle={joinTexts([
          author?.name,
          formatRelativeDateTime(event.modifiedAt),
        ])}
      />
      {action === 'added' && (
        <LabelledText
          label={t('time.period')}
          value={formatTimeRange(record)}
        />
      )}
      {action === 'rejected' && (
        <LabelledText
          label={t('review.reason')}
          value={translatePresetSentences(t, record.rejectReason)}
        />
      )}
      {event.changes.map(change => (
        <FieldChange key={change.field} {...change} />
      ))}
      {event.superseded && (
        <Banner tone="neutral" message={t('entryHistory.superseded')} />
      )}
    </Card>
  );
}
