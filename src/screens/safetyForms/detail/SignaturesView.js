import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {hasSigned, isAwaitingSignature} from '@domain/safetyForms/attendance';
import {findContentError} from '@domain/safetyForms/finalization';
import {canEditForm} from '@domain/safetyForms/form';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {FormStatusBadge} from '../badges';
import {SAFETY_FORM_ROUTES} from '../routes';
import {FormTitleRow} from '../SafetyFormRow';
import {FinalizationErrorBanner} from './FinalizationErrorBanner';
import {LockedBanner} from './LockedBanner';
import {ParticipantCard} from './ParticipantCard';

export function SignaturesView({form, participants, onSign}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isEditable = canEditForm(form, useCurrentUser());
  const signers = participants.filter(hasSigned);
  const others = participants.filter(participant => !hasSigned(participant));
  // When participants share one phone, the next person to sign stays at the top.
  const orderedParticipants = isEditable
    ? [...others, ...signers]
    : [...signers, ...others];
  const progressText = t('safetyForms.signedCount', {
    number: signers.length,
    total: participants.length,
  });
  // It is shown before anyone signs, because correcting the content outdates the signatures.
  const contentError = isEditable && findContentError(form);
  return (
    <>
      <Card>
        <FormTitleRow isFlush form={form} />
        <Stack gap="sm">
          <SplitRow>
            <AppText variant="heading">{progressText}</AppText>
            <SyncStateBadge
              record={form}
              fallback={<FormStatusBadge form={form} />}
            />
          </SplitRow>
          <ProgressBar
            label={progressText}
            fraction={signers.length / Math.max(participants.length, 1)}
          />
          {isEditable && participants.some(isAwaitingSignature) && (
            <AppText variant="caption" color="muted">
              {t('safetyForms.signingHint')}
            </AppText>
          )}
        </Stack>
      </Card>
      <LockedBanner form={form} />
      {contentError && (
        <FinalizationErrorBanner formId={form.id} error={contentError} />
      )}
      {orderedParticipants.map(participant => (
        <ParticipantCard
          key={participant.id}
          formId={form.id}
          participant={participant}
          isEditable={isEditable}
          onSign={() => onSign(participant)}
        />
      ))}
      {isEditable && (
        <Button
          variant="text"
          icon="account-multiple-plus-outline"
          label={t('safetyForms.changeParticipants')}
          onPress={() =>
            navigation.navigate(SAFETY_FORM_ROUTES.editor, {formId: form.id})
          }
        />
      )}
    </>
  );
}
