import {useTranslation} from 'react-i18next';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {closingSchema} from '@domain/deviations/forms';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveDeviationStatus} from '@redux/deviations/deviationWrites';
import {DeviationBoundary} from '../DeviationBoundary';
import {DeviationHeading} from './DeviationHeading';
import {CorrectiveActionField} from './PresetFields';

function ClosingForm({deviation}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const {id, version, correctiveAction = ''} = deviation;

  const closeDeviation = values =>
    saveAndGoBack(
      saveDeviationStatus({...deviation, ...values}, 'closed'),
      t('deviations.closed'),
    );
  return (
    <FormScreen
      title={t('deviations.close')}
      draftKey={`deviation/${id}/closing`}
      initialValues={{id, version, correctiveAction}}
      schema={closingSchema}
      onSubmit={closeDeviation}
      footer={<SubmitButton icon="check" label={t('deviations.close')} />}>
      <DeviationHeading deviation={deviation} />
      <CorrectiveActionField />
    </FormScreen>
  );
}

export function ClosingScreen({route}) {
  return (
    <DeviationBoundary route={route}>
      {deviation => <ClosingForm deviation={deviation} />}
    </DeviationBoundary>
  );
}
