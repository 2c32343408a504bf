import {useTranslation} from 'react-i18next';
import * as yup from 'yup';
import {AccentIcon} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {TextField} from '@components/forms/TextField';
import {orgNumber} from '@domain/orgNumber';
import {requiredText} from '@domain/validation';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveRecord} from '@redux/records';
import {TIME_ROUTES} from '@screens/time/routes';

const schema = yup.object({
  name: requiredText,
  orgNumber: orgNumber.required(),
});

export function CompanyScreen({navigation}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const {companyId} = useCurrentUser();

  const saveCompany = company =>
    saveAndGoBack(saveRecord('company', company), t('common.saved'));
  return (
    <RecordBoundary entity="company" id={companyId} title={t('company.title')}>
      {company => (
        <FormScreen
          title={t('company.title')}
          draftKey={`company/${company.id}`}
          initialValues={{
            name: company.name,
            orgNumber: company.orgNumber,
            version: company.version,
          }}
          schema={schema}
          onSubmit={values => saveCompany({...company, ...values})}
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
          <RowGroup>
            <ListRow
              leading={<AccentIcon icon="scale-balance" accent="hours" />}
              title={t('limits.title')}
              subtitle={t(`limits.sets.${company.workingTimeLimits}`)}
              onPress={() => navigation.navigate(TIME_ROUTES.limits)}
            />
          </RowGroup>
        </FormScreen>
      )}
    </RecordBoundary>
  );
}
