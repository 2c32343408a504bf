import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {
  applyMachineFormValues,
  createMachine,
  machineFormSchema,
} from '@domain/machines/machineForm';
import {translateMachineType} from '@domain/machines/machineTypes';
import {useFormat} from '@hooks/useFormat';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {
  useCheckTemplatesQuery,
  useMachineHoursQuery,
} from '@redux/machines/queries';
import {saveRecord} from '@redux/records';
import {createId} from '@utils/ids';
import {MachineBoundary} from './MachineBoundary';
import {MachineFields} from './MachineFields';
import {MACHINE_ROUTES} from './routes';

function MachineForm({machine, isNew}) {
  const {t} = useTranslation();
  const {formatNumberInput} = useFormat();
  const {clock} = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const {data: lastReading, isLoading} = useMachineHoursQuery(machine);
  if (isLoading) {
    return null;
  }

  const saveValues = async values => {
    await dispatch(
      saveRecord(
        'machine',
        applyMachineFormValues(machine, values, clock.now()),
      ),
    );
    showToast(t('machines.saved'));
    if (isNew) {
      navigation.replace(MACHINE_ROUTES.card, {machineId: values.id});
    } else {
      navigation.goBack();
    }
  };
  const hoursMeter = formatNumberInput(lastReading || undefined);
  return (
    <FormScreen
      title={t(isNew ? 'machines.new' : 'machines.edit')}
      draftKey={`machine/${isNew ? 'new' : machine.id}`}
      initialValues={{
        operatorClass: '',
        ...machine,
        type: translateMachineType(t, machine.type),
        hoursMeter,
        shownHoursMeter: hoursMeter,
      }}
      schema={machineFormSchema}
      onSubmit={saveValues}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <MachineFields />
    </FormScreen>
  );
}

function NewMachineForm() {
  const [id] = useState(createId);
  const {data: templates = [], isLoading} = useCheckTemplatesQuery();
  return isLoading ? null : (
    <MachineForm isNew machine={createMachine(id, templates)} />
  );
}

export function MachineFormScreen({route}) {
  return route.params.machineId ? (
    <MachineBoundary>
      {machine => <MachineForm machine={machine} />}
    </MachineBoundary>
  ) : (
    <NewMachineForm />
  );
}
