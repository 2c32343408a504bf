import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {SignatureSheet} from '@components/media/SignatureSheet';
import {useToast} from '@providers/ToastProvider';
import {signForm} from '@redux/safetyForms/formWrites';

export function ParticipantSignatureSheet({form, participant, onClosed}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const saveSignature = async key => {
    await dispatch(signForm(form, participant, key));
    showToast(t('safetyForms.signatureSaved'));
  };
  return (
    <SignatureSheet
      title={participant.name}
      statement={t(`safetyForms.statements.${form.kind}`)}
      confirmLabel={t('safetyForms.confirmSignature')}
      onSigned={saveSignature}
      onClosed={onClosed}
    />
  );
}
