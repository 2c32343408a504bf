import {useTranslation} from 'react-i18next';
import {addDays, getInstantRange} from '@domain/calendar';
import {getProjectLabel} from '@domain/projects';
import {
  findOverlappingEntry,
  formatTimeRange,
  getEntryDate,
} from '@domain/time/entries';
import {useFormat} from '@hooks/useFormat';
import {useRecord, useRecordsQuery} from '@redux/records';
import {TIME_ROUTES} from './routes';

/** Returns the project of a work entry, or the kind of an absence. */
export function useEntryTitle(entry) {
  const {t} = useTranslation();
  const project = useRecord('project', entry.projectId);
  return project === null || entry.kind !== 'work'
    ? t(`time.kinds.${entry.kind}`)
    : getProjectLabel(project);
}

function useDescription(entry) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const job = useRecord('job', entry.jobId);
  return {
    title: t('time.entryOn', {
      date: formatDate(getEntryDate(entry), 'weekdayDayMonth'),
    }),
    subtitle: `${formatTimeRange(entry)} · ${useEntryTitle(entry)}`,
    details: [
      job?.title,
      t('time.breakLength', {minutes: entry.breakMin}),
      entry.note,
    ],
  };
}

function useErrorMessage(entry, error) {
  const {t} = useTranslation();
  const date = getEntryDate(entry);
  const {data: entries = []} = useRecordsQuery({
    entity: 'timeEntry',
    userId: entry.userId,
    ...getInstantRange(addDays(date, -1), addDays(date, 1)),
  });
  const overlapping =
    error.code === 'entry_overlap' && findOverlappingEntry(entry, entries);
  return overlapping
    ? t('time.overlapsOtherPhone', {range: formatTimeRange(overlapping)})
    : undefined;
}

/** @type {import('@navigation/features').RecordPresenter} */
export const timeEntryPresenter = {
  icon: 'clock-outline',
  accent: 'hours',
  useDescription,
  useErrorMessage,
  getEditDestination: entry => [TIME_ROUTES.entry, {entryId: entry.id}],
};
