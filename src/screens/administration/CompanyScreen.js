import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import * as yup from 'yup';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {ChoiceField} from '@components/forms/ChoiceField';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {TextField} from '@components/forms/TextField';
import {orgNumber} from '@domain/orgNumber';
import {requiredText} from '@domain/validation';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';

const schema = yup.object({
  name: requiredText,
  orgNumber: orgNumber.required(),
});

export function CompanyScreen({navigation}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const {companyId} = useCurrentUser();

  const saveCompany = async company => {
    await dispatch(saveRecord('company', company));
    showToast(t('common.saved'));
    navigation.goBack();
  };
  return (
    <RecordBoundary entity="company" id={companyId} title={t('company.title')}>
      {company => (
        <FormScreen
          title={t('company.title')}
          draftKey={`company/${company.id}`}
          initialValues={company}
          schema={schema}
          onSubmit={saveCompany}
          footer={<SubmitButton icon="check" label={t('common.save')} />}>
          <TextField
            name="name"
            label={t('company.name')}
            autoCapitalize="words"
          />
          <TextField
            name="orgNumber"
            label={t('company.orgNumber')}
            hint={t('company.orgNumberHint')}
            inputMode="numeric"
          />
          <ChoiceField
            name="workingTimeLimits"
            label={t('company.limits')}
            hint={t('company.limitsHint')}
            options={['statutory', 'unionAgreement'].map(value => ({
              value,
              label: t(`company.limitChoices.${value}`),
            }))}
          />
        </FormScreen>
      )}
    </RecordBoundary>
  );
}
