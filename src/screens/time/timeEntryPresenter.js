import {useTranslation} from 'react-i18next';
import {addDays, getInstantRange} from '@domain/calendar';
import {getProjectLabel} from '@domain/projects';
import {joinTexts} from '@domain/text';
import {
  findOverlappingEntry,
  formatTimeRange,
  getEntryDate,
} from '@domain/time/entries';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useRecord, useRecordsQuery} from '@redux/records';
import {useServerEntryQuery} from '@redux/time/queries';
import {TIME_ROUTES} from './routes';

/** Returns the project of a work entry, or the kind of an absence. */
export function useEntryTitle(entry) {
  const {t} = useTranslation();
  const project = useRecord('project', entry.projectId);
  return project === null || entry.kind !== 'work'
    ? t(`time.kinds.${entry.kind}`)
    : getProjectLabel(project);
}

/** Returns a user's name, or undefined for the signed-in user. */
export function useColleagueName(userId) {
  const isOwn = useCurrentUser().id === userId;
  return useRecord('user', isOwn ? '' : userId)?.name;
}

function useDescription(entry) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const job = useRecord('job', entry.jobId);
  const subtitleParts = [
    useColleagueName(entry.userId),
    formatTimeRange(entry),
    useEntryTitle(entry),
  ];
  return {
    title: t('time.entryOn', {
      date: formatDate(getEntryDate(entry), 'weekdayDayMonth'),
    }),
    subtitle: joinTexts(subtitleParts),
    details: [
      job?.title,
      t('time.breakLength', {minutes: entry.breakMin}),
      entry.note,
    ],
  };
}

/** Explains why the server refused `entry`, or returns undefined if the error's own text says enough. */
export function useEntryErrorMessage(entry, error) {
  const {t} = useTranslation();
  const date = getEntryDate(entry);
  const {data: serverEntry} = useServerEntryQuery(entry.id);
  const {data: entries = []} = useRecordsQuery({
    entity: 'timeEntry',
    userId: entry.userId,
    ...getInstantRange(addDays(date, -1), addDays(date, 1)),
  });
  if (error.code === 'record_approved' && serverEntry) {
    return t('time.approvedMeanwhile', {range: formatTimeRange(serverEntry)});
  }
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
  useErrorMessage: useEntryErrorMessage,
  getEditDestination: entry => [TIME_ROUTES.entry, {entryId: entry.id}],
};
