import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Avatar} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Row, Stack} from '@components/layout/Stack';
import {SignatureImage} from '@components/media/SignatureImage';
import {AppText} from '@components/text/AppText';
import {hasSigned, STATE_TONES} from '@domain/safetyForms/attendance';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';
import {setAbsence} from '@redux/safetyForms/formWrites';

const STATE_ICONS = {
  signed: 'check',
  absent: 'account-off-outline',
  outdated: 'history',
  waiting: 'clock-outline',
};

function SignatureDetails({signature, isOutdated}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormat();
  const collector = useRecord('user', signature.collectedById);
  const time = formatRelativeDateTime(signature.signedAt);
  return (
    <Row gap="md">
      <SignatureImage
        mediaKey={signature.key}
        label={t('safetyForms.signatureOf', {name: signature.signerName})}
      />
      <Stack gap="xs" isFlexible>
        <AppText variant="caption" color={isOutdated ? 'warning' : 'muted'}>
          {t(
            isOutdated
              ? 'safetyForms.signedEarlierVersion'
              : 'safetyForms.signedAt',
            {time},
          )}
        </AppText>
        {collector && collector.id !== signature.userId && (
          <AppText variant="caption" color="muted">
            {t('safetyForms.collectedBy', {name: collector.name})}
          </AppText>
        )}
        <Row>
          <SyncStateBadge record={signature} />
        </Row>
      </Stack>
    </Row>
  );
}

/** @param {{participant: import('@domain/safetyForms/attendance').Participant}} props */
export function ParticipantCard({formId, participant, isEditable, onSign}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {id, name, employer, state, signature} = participant;
  const isAbsent = state === 'absent';
  const absenceLabel = t(
    isAbsent ? 'safetyForms.markPresent' : 'safetyForms.markAbsent',
  );
  return (
    <Card>
      <ListRow
        isFlush
        leading={<Avatar name={name} />}
        title={name}
        subtitle={employer}
        badges={
          <StatusBadge
            tone={STATE_TONES[state]}
            icon={STATE_ICONS[state]}
            label={t(`safetyForms.states.${state}`)}
          />
        }
      />
      {signature && (
        <SignatureDetails
          signature={signature}
          isOutdated={!hasSigned(participant)}
        />
      )}
      {isEditable && !hasSigned(participant) && (
        <Row wraps>
          <Button
            isCompact
            isFlexible
            variant="secondary"
            label={absenceLabel}
            aria-label={`${absenceLabel}: ${name}`}
            onPress={() => dispatch(setAbsence(formId, id, !isAbsent))}
          />
          {!isAbsent && (
            <Button
              isCompact
              isFlexible
              variant="secondary"
              icon="draw"
              label={t('safetyForms.sign')}
              aria-label={`${t('safetyForms.sign')}: ${name}`}
              onPress={onSign}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
