import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmployeeField} from '@components/forms/EmployeeField';
import {SubmitButton} from '@components/forms/Form';
import {FormScreen} from '@components/forms/FormScreen';
import {
  certificateFormSchema,
  toCertificateFormValues,
  toRenewalFormValues,
} from '@domain/certificates/certificateForm';
import {useToday} from '@hooks/useNow';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {saveRecord} from '@redux/records';
import {createId} from '@utils/ids';
import {CertificateBoundary} from './CertificateBoundary';
import {CertificateFields} from './CertificateFields';
import {useHolder} from './useHolder';

/** Props go to `FormScreen`. */
function CertificateForm(props) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const holder = useHolder(props.initialValues);
  const saveValues = ({validMonthCount, ...certificate}) =>
    saveAndGoBack(
      saveRecord('certificate', certificate),
      t('certificates.saved'),
    );
  return (
    <FormScreen
      overline={holder?.name}
      schema={certificateFormSchema}
      onSubmit={saveValues}
      footer={<SubmitButton icon="check" label={t('common.save')} />}
      {...props}
    />
  );
}

export function CertificateFormScreen({route}) {
  const {t} = useTranslation();
  const today = useToday();
  const [id] = useState(createId);
  const {certificateId, isRenewal, userId, machineId, fields} = route.params;
  if (!certificateId) {
    const holderId = userId ?? machineId;
    return (
      <CertificateForm
        title={t('certificates.new')}
        draftKey={`certificate/new-${holderId ?? 'employee'}`}
        initialValues={toCertificateFormValues({
          id,
          userId,
          machineId,
          issuedOn: today,
          ...fields,
        })}>
        {!holderId && (
          <EmployeeField name="userId" label={t('common.employee')} />
        )}
        <CertificateFields />
      </CertificateForm>
    );
  }
  const title = t(isRenewal ? 'certificates.renewTitle' : 'certificates.edit');
  return (
    <CertificateBoundary>
      {certificate => (
        <CertificateForm
          title={title}
          draftKey={`certificate/${certificateId}${isRenewal ? '/renewal' : ''}`}
          initialValues={
            isRenewal
              ? toRenewalFormValues(certificate, today)
              : toCertificateFormValues(certificate)
          }>
          <CertificateFields
            outdatedPhotoKey={isRenewal ? certificate.photoKey : undefined}
          />
        </CertificateForm>
      )}
    </CertificateBoundary>
  );
}
