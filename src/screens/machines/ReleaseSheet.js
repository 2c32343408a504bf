import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Card} from '@components/cards/Card';
import {SubmitButton} from '@components/forms/Form';
import {FormSheet} from '@components/forms/FormSheet';
import {TextField} from '@components/forms/TextField';
import {
  createMaintenance,
  releaseFormSchema,
} from '@domain/machines/maintenance';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';
import {CriticalFailures} from './CriticalFailures';

/** Records that the failures of `runs` no longer keep `machine` out of service. */
export function ReleaseSheet({machine, runs, onClosed}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const showToast = useToast();
  const saveRelease = async ({description}) => {
    const release = createMaintenance({
      user,
      now: clock.now(),
      machineId: machine.id,
      kind: 'release',
      description,
      releasedRunIds: runs.map(run => run.id),
    });
    await dispatch(saveRecord('maintenance', release));
    showToast(t('machines.release.saved'));
  };
  return (
    <FormSheet
      title={t('machines.release.action')}
      initialValues={{description: ''}}
      schema={releaseFormSchema}
      onSubmit={saveRelease}
      onClosed={onClosed}
      footer={
        <SubmitButton icon="check" label={t('machines.release.confirm')} />
      }>
      {runs.map(run => (
        <Card key={run.id}>
          <CriticalFailures run={run} />
        </Card>
      ))}
      <TextField
        multiline
        name="description"
        label={t('machines.maintenance.description')}
        hint={t('machines.release.hint')}
      />
    </FormSheet>
  );
}
