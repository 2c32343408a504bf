import {useTranslation} from 'react-i18next';
import {DeleteButton} from '@components/buttons/DeleteButton';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {maintenanceFormSchema} from '@domain/machines/maintenance';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {useMachineHoursQuery} from '@redux/machines/queries';
import {saveRecord} from '@redux/records';
import {MaintenanceFields} from './MaintenanceFields';
import {useReadingConfirmation} from './useReadingConfirmation';

export function MaintenanceForm({machine, maintenance, isNew}) {
  const {t} = useTranslation();
  const {formatNumberInput} = useFormat();
  const today = useToday();
  const confirmReading = useReadingConfirmation();
  const saveAndGoBack = useSaveAndGoBack();
  const {data: lastReading, isLoading} = useMachineHoursQuery(machine);
  if (isLoading) {
    return null;
  }

  const saveValues = async values => {
    const {date, hoursAt} = values;
    const isNewReading = date >= today && hoursAt !== maintenance.hoursAt;
    if (isNewReading && !(await confirmReading(hoursAt, lastReading))) {
      return false;
    }
    await saveAndGoBack(
      saveRecord('maintenance', values),
      t('machines.maintenance.saved'),
    );
  };
  return (
    <FormScreen
      overline={machine.name}
      title={t('machines.maintenance.title')}
      draftKey={`maintenance/${isNew ? `new-${machine.id}` : maintenance.id}`}
      initialValues={{
        nextServiceOn: '',
        ...maintenance,
        hoursAt: formatNumberInput(
          isNew && lastReading ? lastReading : maintenance.hoursAt,
        ),
        cost: formatNumberInput(maintenance.cost),
        nextServiceHours: formatNumberInput(maintenance.nextServiceHours),
      }}
      schema={maintenanceFormSchema}
      onSubmit={saveValues}
      actions={
        !isNew && (
          <DeleteButton
            entity="maintenance"
            record={maintenance}
            title={t('machines.maintenance.deleteTitle')}
          />
        )
      }
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <MaintenanceFields />
    </FormScreen>
  );
}
