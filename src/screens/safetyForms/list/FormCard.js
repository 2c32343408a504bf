import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '@components/cards/Card';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Row} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {hasSigned} from '@domain/safetyForms/attendance';
import {getHighestRiskScore} from '@domain/safetyForms/risk';
import {useParticipantsQuery} from '@redux/safetyForms/queries';
import {FormStatusBadge, RiskBadge} from '../badges';
import {SAFETY_FORM_ROUTES} from '../routes';
import {FormTitleRow} from '../SafetyFormRow';

export function FormCard({form}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentData: participants} = useParticipantsQuery(form.id);
  return (
    <Card
      onPress={() =>
        navigation.navigate(SAFETY_FORM_ROUTES.detail, {formId: form.id})
      }>
      <FormTitleRow isFlush form={form} />
      <Row wraps>
        <FormStatusBadge form={form} />
        <RiskBadge score={getHighestRiskScore(form.steps)} />
        <SyncStateBadge record={form} />
        {participants && (
          <AppText variant="caption" color="muted" style={styles.progress}>
            {t('safetyForms.signedCount', {
              number: participants.filter(hasSigned).length,
              total: participants.length,
            })}
          </AppText>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({progress: {marginLeft: 'auto'}});
