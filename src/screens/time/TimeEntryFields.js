import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {ChoiceField} from '@components/forms/ChoiceField';
import {DateField} from '@components/forms/DateField';
import {ProjectField} from '@components/forms/ProjectField';
import {NumberField, TextField} from '@components/forms/TextField';
import {TimeField} from '@components/forms/TimeField';
import {Columns} from '@components/layout/Stack';
import {getOsloTime} from '@domain/calendar';
import {joinTexts} from '@domain/text';
import {ENTRY_KINDS} from '@domain/time/entries';
import {previewEntryFormValues} from '@domain/time/entryForm';
import {formatDuration} from '@translations/formatters';
import {JobField} from './JobField';
import {useProjectSelection} from './useProjectSelection';

const KIND_ICONS = {
  work: 'hard-hat',
  timeOff: 'piggy-bank-outline',
  vacation: 'beach',
  sickLeave: 'thermometer',
};

function DurationSummary({entry, values}) {
  const {t} = useTranslation();
  const preview = previewEntryFormValues(entry, values);
  if (!preview) {
    return null;
  }
  const {durationMin, dayCount, endsNextDay} = preview;
  const parts = [
    t('time.total', {duration: formatDuration(durationMin * dayCount)}),
    dayCount > 1 && t('time.workingDays', {count: dayCount}),
    endsNextDay && t('time.endsNextDay'),
  ];
  return (
    <Banner
      tone={endsNextDay ? 'warning' : 'info'}
      icon={endsNextDay ? 'weather-night' : 'timer-outline'}
      message={joinTexts(parts)}
    />
  );
}

function BreakFields({entry: {breakStartedAt}}) {
  const {t} = useTranslation();
  const unit = t('common.minutesUnit');
  return (
    <>
      {breakStartedAt && (
        <NumberField
          isInteger
          name="openBreakMin"
          label={t('time.openBreak', {time: getOsloTime(breakStartedAt)})}
          unit={unit}
        />
      )}
      <NumberField
        isInteger
        name="breakMin"
        label={t(breakStartedAt ? 'time.otherBreaks' : 'time.break')}
        unit={unit}
      />
    </>
  );
}

export function TimeEntryFields({entry, isNew}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const selectProject = useProjectSelection();
  const isWork = values.kind === 'work';
  return (
    <>
      {entry.end && (
        <ChoiceField
          isLabelHidden
          name="kind"
          label={t('time.kind')}
          options={ENTRY_KINDS.map(value => ({
            value,
            icon: KIND_ICONS[value],
            label: t(`time.kinds.${value}`),
          }))}
        />
      )}
      <DateField name="date" label={t('common.date')} />
      {isNew && !isWork && (
        <DateField
          isClearable
          name="lastDate"
          label={t('time.lastDate')}
          placeholder={t('time.oneDayOnly')}
          hint={t('time.lastDateHint')}
        />
      )}
      <Columns>
        <TimeField name="start" label={t('time.start')} />
        <TimeField name="end" label={t('time.end')} />
      </Columns>
      <BreakFields entry={entry} />
      <DurationSummary entry={entry} values={values} />
      {isWork && (
        <>
          <ProjectField onChange={selectProject} />
          <JobField />
        </>
      )}
      <TextField multiline name="note" label={t('time.note')} />
    </>
  );
}
