import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {
  adjustmentFormSchema,
  toAdjustment,
  toAdjustmentFormValues,
} from '@domain/time/adjustmentForm';
import {useToday} from '@hooks/useNow';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveRecord, useRecord} from '@redux/records';
import {createId} from '@utils/ids';
import {BankAdjustmentFields} from './BankAdjustmentFields';

function BankAdjustmentForm({adjustment, draftKey}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const user = useRecord('user', adjustment.userId);
  const saveValues = values =>
    saveAndGoBack(
      saveRecord('timeBankAdjustment', toAdjustment(values)),
      t('adjustment.saved'),
    );
  return (
    <FormScreen
      overline={user?.name}
      title={t('adjustment.title')}
      draftKey={`timeBankAdjustment/${draftKey}`}
      initialValues={toAdjustmentFormValues(adjustment)}
      schema={adjustmentFormSchema}
      onSubmit={saveValues}
      footer={<SubmitButton icon="check" label={t('common.save')} />}>
      <BankAdjustmentFields adjustment={adjustment} />
    </FormScreen>
  );
}

export function BankAdjustmentScreen({route}) {
  const {t} = useTranslation();
  const date = useToday();
  const [id] = useState(createId);
  const {userId, adjustmentId} = route.params;
  if (!adjustmentId) {
    return (
      <BankAdjustmentForm
        draftKey={`new-${userId}`}
        adjustment={{
          id,
          userId,
          date,
          kind: 'payout',
          amountMin: 0,
          reason: '',
        }}
      />
    );
  }
  return (
    <RecordBoundary
      entity="timeBankAdjustment"
      id={adjustmentId}
      title={t('adjustment.title')}>
      {adjustment => (
        <BankAdjustmentForm draftKey={adjustmentId} adjustment={adjustment} />
      )}
    </RecordBoundary>
  );
}
