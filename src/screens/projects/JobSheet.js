import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ChoiceField} from '@components/forms/ChoiceField';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {TextField} from '@components/forms/TextField';
import {jobFormSchema} from '@domain/projects';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';
import {JOB_STATUS_APPEARANCES} from './appearances';

/** Edits `job`, which is new if it has no title. */
export function JobSheet({job, onClosed}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isNew = !job.title;

  const saveJob = async values => {
    await dispatch(saveRecord('job', values));
    showToast(t('common.saved'));
  };
  return (
    <FormSheet
      title={t(isNew ? 'projects.addJob' : 'projects.editJob')}
      initialValues={job}
      schema={jobFormSchema}
      onSubmit={saveJob}
      onClosed={onClosed}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <TextField
        name="title"
        label={t('projects.jobTitle')}
        placeholder={t('projects.jobExample')}
      />
      {!isNew && (
        <ChoiceField
          name="status"
          label={t('common.status')}
          hint={t('projects.jobStatusHint')}
          options={Object.entries(JOB_STATUS_APPEARANCES).map(
            ([value, appearance]) => ({
              value,
              label: t(`projects.jobStatuses.${value}`),
              ...appearance,
            }),
          )}
        />
      )}
    </FormSheet>
  );
}
