import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Card} from '@components/cards/Card';
import {EmployeeSelect} from '@components/inputs/EmployeeSelect';
import {SectionHeader} from '@components/layout/SectionHeader';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {LabelledText} from '@components/text/LabelledText';
import {describeOperatorClass} from '@domain/certificates/operatorClasses';
import {translateMachineType} from '@domain/machines/machineTypes';
import {useFormat} from '@hooks/useFormat';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';

/** Every role may hand a machine over. */
function ResponsiblePicker({machine}) {
  const {t} = useTranslation();
  const {formatError} = useFormat();
  const dispatch = useDispatch();
  const showToast = useToast();
  const saveResponsible = userId =>
    dispatch(
      saveRecord('machine', {
        ...machine,
        responsibleUserId: userId || undefined,
      }),
    ).then(
      () => showToast(t('common.saved')),
      error => showToast(formatError(error), 'danger'),
    );
  return (
    <Stack gap="xs">
      <AppText variant="caption" color="muted">
        {t('machines.responsible')}
      </AppText>
      <EmployeeSelect
        label={t('machines.responsible')}
        noneLabel={t('machines.nobody')}
        value={machine.responsibleUserId ?? ''}
        onChange={saveResponsible}
      />
    </Stack>
  );
}

export function DetailsSection({machine}) {
  const {t} = useTranslation();
  const {type, serial, operatorClass} = machine;
  return (
    <>
      <SectionHeader title={t('machines.details')} />
      <Card>
        <ResponsiblePicker machine={machine} />
        <LabelledText
          label={t('machines.type')}
          value={translateMachineType(t, type)}
        />
        <LabelledText label={t('machines.serial')} value={serial} />
        <LabelledText
          label={t('machines.operatorClass')}
          value={operatorClass && describeOperatorClass(t, operatorClass)}
        />
      </Card>
    </>
  );
}
