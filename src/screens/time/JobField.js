import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {SelectField} from '@components/forms/SelectField';
import {useRecord, useRecordsQuery} from '@redux/records';

/** Picks an open job of the form's project. It is hidden if there is none. */
export function JobField() {
  const {t} = useTranslation();
  const {projectId, jobId} = useFormikContext().values;
  const {data: jobs = []} = useRecordsQuery({
    entity: 'job',
    projectId,
    status: 'open',
  });
  const selected = useRecord('job', jobId);
  if (jobs.length === 0 && !jobId) {
    return null;
  }
  return (
    <SelectField
      name="jobId"
      label={t('time.optionalJob')}
      options={jobs.map(job => ({value: job.id, label: job.title}))}
      valueLabel={selected?.title}
      noneLabel={t('time.noJob')}
    />
  );
}
