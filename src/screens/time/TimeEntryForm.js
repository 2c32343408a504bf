import {useTranslation} from 'react-i18next';
import {DeleteButton} from '@components/buttons/DeleteButton';
import {Banner} from '@components/feedback/Banner';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {
  applyEntryFormValues,
  createEntryFormSchema,
  listEntryDates,
  toEntryFormValues,
} from '@domain/time/entryForm';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveEntries} from '@redux/time/entries';
import {RejectionBanner} from '@screens/review/RejectionBanner';
import {createId} from '@utils/ids';
import {EntryHistoryButton} from './EntryHistoryButton';
import {TimeEntryFields} from './TimeEntryFields';
import {useColleagueName} from './timeEntryPresenter';

/**
 * @param {object} props
 * @param {import('@domain/time/entries').TimeEntry} props.entry
 * @param {boolean} [props.isNew]
 * @param {string} [props.endTimeReason] Why clocking out needs the end time from the user.
 * @param {import('react').ReactNode} [props.notice] Shown above the fields.
 */
export function TimeEntryForm({entry, isNew, endTimeReason, notice}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const colleagueName = useColleagueName(entry.userId);

  const saveValues = values => {
    const entries = listEntryDates(values).map((date, index) =>
      applyEntryFormValues(entry, {
        ...values,
        date,
        id: index === 0 ? values.id : createId(),
      }),
    );
    return saveAndGoBack(saveEntries(entries), t('time.saved'));
  };
  return (
    <FormScreen
      title={t(isNew ? 'time.addEntry' : 'time.editEntry')}
      overline={colleagueName}
      draftKey={`timeEntry/${isNew ? `new-${entry.kind}-${entry.userId}` : entry.id}`}
      initialValues={toEntryFormValues(entry)}
      schema={createEntryFormSchema({
        isEndRequired: Boolean(entry.end || endTimeReason),
      })}
      onSubmit={saveValues}
      actions={
        !isNew && (
          <DeleteButton
            entity="timeEntry"
            record={entry}
            title={t('time.deleteTitle')}
          />
        )
      }
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      {endTimeReason && (
        <Banner
          tone="warning"
          message={t(`time.endTimeReasons.${endTimeReason}`)}
        />
      )}
      {notice}
      {entry.status === 'approved' && (
        <Banner
          tone="warning"
          icon="lock-open-variant-outline"
          message={t('time.correctionHint')}
        />
      )}
      <RejectionBanner records={[entry]} />
      <TimeEntryFields entry={entry} isNew={isNew} />
      <EntryHistoryButton entry={entry} />
    </FormScreen>
  );
}
