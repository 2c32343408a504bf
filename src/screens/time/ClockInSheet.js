import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {getOsloTime} from '@domain/calendar';
import {reference} from '@domain/validation';
import {useNow} from '@hooks/useNow';
import {useRecentProjectsQuery} from '@redux/time/queries';
import {ForecastBanner} from './ForecastBanner';
import {JobField} from './JobField';
import {ProjectListField} from './ProjectListField';

const schema = yup.object({
  projectId: reference.required('errors.project_required'),
  jobId: reference,
});

/** Asks for a project and job, with the last used preselected. */
export function ClockInSheet({isSwitch, onSubmit, onClosed}) {
  const {t} = useTranslation();
  const time = getOsloTime(useNow());
  const {data: recentProjects} = useRecentProjectsQuery();
  if (!recentProjects) {
    return null;
  }
  const [lastUsed] = recentProjects;
  return (
    <FormSheet
      discardsSilently
      title={t(isSwitch ? 'time.switchProject' : 'time.clockIn')}
      initialValues={{
        projectId: lastUsed?.project.id ?? '',
        jobId: lastUsed?.job?.id ?? '',
      }}
      schema={schema}
      onSubmit={({projectId, jobId}) => onSubmit({projectId, jobId})}
      onClosed={onClosed}
      footer={
        <SubmitButton
          icon={isSwitch ? 'swap-horizontal' : 'play'}
          label={t(isSwitch ? 'time.switchAt' : 'time.clockInAt', {time})}
        />
      }>
      {!isSwitch && <ForecastBanner isClockingIn />}
      <ProjectListField recentProjects={recentProjects} />
      <JobField />
    </FormSheet>
  );
}
