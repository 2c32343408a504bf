import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {Row} from '@components/layout/Stack';
import {isAwaitingSignature} from '@domain/safetyForms/attendance';
import {
  findContentError,
  findFinalizationError,
} from '@domain/safetyForms/finalization';
import {canEditForm} from '@domain/safetyForms/form';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {finalizeForm} from '@redux/safetyForms/formWrites';
import {buildSafetyFormReport} from '@reports/safetyForms/safetyFormReport';
import {FinalizationErrorBanner} from './FinalizationErrorBanner';

export function DetailFooter({form, participants, onSign}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const user = useCurrentUser();
  const [shownErrorCode, setShownErrorCode] = useState(null);
  const error = findFinalizationError(form, participants);
  const awaitedUser = participants
    .filter(isAwaitingSignature)
    .find(({id}) => id === user.id);

  const confirmFinalization = async () => {
    if (error) {
      setShownErrorCode(error.code);
      navigation.setParams({
        section: findContentError(form) ? 'content' : 'signatures',
      });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: t('safetyForms.finalizeTitle'),
      message: t('safetyForms.finalizeMessage'),
      confirmLabel: t('safetyForms.confirmFinalization'),
    });
    if (isConfirmed) {
      await dispatch(finalizeForm(form));
      showToast(t('safetyForms.finalized'));
    }
  };

  if (!canEditForm(form, user)) {
    return (
      <ShareReportButton
        variant="primary"
        buildReport={context => buildSafetyFormReport(context, form)}
      />
    );
  }
  return (
    <>
      {error?.code === shownErrorCode && (
        <View role="alert">
          <FinalizationErrorBanner formId={form.id} error={error} />
        </View>
      )}
      <Row wraps>
        <Button
          isFlexible
          variant={awaitedUser ? 'secondary' : 'primary'}
          icon="lock-check-outline"
          label={t('safetyForms.finalize')}
          onPress={confirmFinalization}
        />
        {awaitedUser && (
          <Button
            isFlexible
            icon="draw"
            label={t('safetyForms.sign')}
            onPress={() => onSign(awaitedUser)}
          />
        )}
      </Row>
    </>
  );
}
