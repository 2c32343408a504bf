import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {SignatureSheet} from '@components/media/SignatureSheet';
import {getCheckSubject, getRunResult} from '@domain/checklists/run';
import {joinTexts} from '@domain/text';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useToast} from '@providers/ToastProvider';
import {submitRun} from '@redux/checklists/runs';
import {useReadingConfirmation} from '@screens/machines/useReadingConfirmation';
import {CHECKLIST_ROUTES} from '../routes';

function RunSignatureSheet({values, onClosed}) {
  const {t, i18n} = useTranslation();
  const dispatch = useDispatch();
  const {name} = useCurrentUser();
  const isSignedRef = useRef(false);
  const sentences = [
    t('checklists.signStatement', {name}),
    getRunResult(values) === 'critical' &&
      t(`checklists.criticalWarnings.${getCheckSubject(values)}`),
  ];
  return (
    <SignatureSheet
      title={t('checklists.signAndSubmit')}
      statement={joinTexts(sentences, '\n\n')}
      confirmLabel={t('checklists.submit')}
      onSigned={async signatureKey => {
        await dispatch(submitRun(values, {signatureKey, i18n}));
        isSignedRef.current = true;
      }}
      onClosed={() => onClosed(isSignedRef.current)}
    />
  );
}

/**
 * `signAndSubmitRun` is the form's `onSubmit`. It confirms a reading below `lastHours`, collects
 * the signature in `signatureSheet` and closes the form, or resolves to false if the user cancels.
 */
export function useRunSigning(lastHours) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmReading = useReadingConfirmation();
  const showToast = useToast();
  const [request, setRequest] = useState(null);

  const closeForm = run => {
    if (getRunResult(run) === 'critical') {
      const subject = getCheckSubject(run);
      showToast(t(`checklists.submittedCritical.${subject}`), 'danger');
    } else {
      showToast(t('checklists.submitted'));
    }
    if (run.machineId) {
      navigation.goBack();
    } else {
      navigation.replace(CHECKLIST_ROUTES.run, {runId: run.id});
    }
  };

  const signAndSubmitRun = async values => {
    if (!(await confirmReading(values.hoursMeter, lastHours))) {
      return false;
    }
    const isSigned = await new Promise(resolve =>
      setRequest({values, resolve}),
    );
    setRequest(null);
    if (isSigned) {
      closeForm(values);
    }
    return isSigned;
  };

  const signatureSheet = request && (
    <RunSignatureSheet values={request.values} onClosed={request.resolve} />
  );
  return {signAndSubmitRun, signatureSheet};
}
