import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '@components/feedback/Banner';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {toIsoString} from '@domain/calendar';
import {
  canChangeAssignee,
  canEditReport,
  createDeviation,
} from '@domain/deviations/deviation';
import {
  applyReportValues,
  createReportSchema,
  toReportValues,
} from '@domain/deviations/forms';
import {joinTexts} from '@domain/text';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useDefaultProjectId} from '@hooks/useDefaultProjectId';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {useServices} from '@providers/ServicesProvider';
import {saveRecord} from '@redux/records';
import {selectIsOnline} from '@redux/syncSlice';
import {DeviationBoundary} from '../DeviationBoundary';
import {ReportFields} from './ReportFields';
import {useDisclosureConfirmation} from './useDisclosureConfirmation';

/** Each source has its own draft, so that an unrelated one never replaces a prefill. */
function getNewDraftKey({
  machineId,
  checklistRunId,
  safetyFormId,
  sourceItemId,
}) {
  return joinTexts(
    ['deviation/new', machineId, checklistRunId, safetyFormId, sourceItemId],
    '/',
  );
}

function NewReportForm({prefill = {}}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const user = useCurrentUser();
  const isOnline = useSelector(selectIsOnline);
  const defaultProjectId = useDefaultProjectId();
  const saveAndGoBack = useSaveAndGoBack();
  const [deviation] = useState(() =>
    createDeviation({user, now: clock.now(), ...prefill}),
  );
  if (defaultProjectId === undefined) {
    return null;
  }

  const sendReport = values =>
    saveAndGoBack(
      saveRecord('deviation', {
        ...applyReportValues(deviation, values),
        createdAt: toIsoString(clock.now()),
      }),
      t(isOnline ? 'deviations.reported' : 'deviations.reportedOffline'),
    );
  return (
    <FormScreen
      title={t('deviations.reportTitle')}
      draftKey={getNewDraftKey(prefill)}
      initialValues={{
        ...toReportValues(deviation),
        projectId: deviation.projectId ?? defaultProjectId,
        position: undefined,
      }}
      schema={createReportSchema(clock.now)}
      onSubmit={sendReport}
      footer={
        <SubmitButton icon="send-outline" label={t('deviations.send')} />
      }>
      <ReportFields hasAssigneeField />
    </FormScreen>
  );
}

/** The fields stay if the report is locked meanwhile, so that the user can copy what they typed. */
function EditReportForm({deviation}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const user = useCurrentUser();
  const saveAndGoBack = useSaveAndGoBack();
  const confirmDisclosure = useDisclosureConfirmation();
  const lockMessage =
    deviation.status === 'closed'
      ? t('errors.deviation_closed')
      : t('errors.deviation_in_progress');

  const saveReport = async values =>
    (await confirmDisclosure(deviation, values)) &&
    saveAndGoBack(
      saveRecord('deviation', applyReportValues(deviation, values)),
      t('common.saved'),
    );
  return (
    <FormScreen
      title={t('deviations.editReport')}
      draftKey={`deviation/${deviation.id}`}
      initialValues={toReportValues(deviation)}
      schema={createReportSchema(clock.now)}
      onSubmit={saveReport}
      footer={
        canEditReport(deviation, user) ? (
          <SubmitButton icon="check" label={t('common.save')} />
        ) : (
          <Banner tone="warning" icon="lock-outline" message={lockMessage} />
        )
      }>
      <ReportFields hasAssigneeField={canChangeAssignee(deviation, user)} />
    </FormScreen>
  );
}

export function ReportScreen({route}) {
  if (!route.params?.deviationId) {
    return <NewReportForm prefill={route.params?.prefill} />;
  }
  return (
    <DeviationBoundary route={route}>
      {deviation => <EditReportForm deviation={deviation} />}
    </DeviationBoundary>
  );
}
