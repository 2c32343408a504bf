import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {toDeviationFields} from '@domain/checklists/run';
import {DeviationRow} from '@screens/deviations/DeviationRow';
import {DEVIATION_ROUTES} from '@screens/deviations/routes';
import {AnswerRow} from './AnswerRow';

/** A failed answer with its deviation, or a button that reports one. `deviations` are the run's, once loaded. */
export function FailedAnswerCard({run, answer, deviations}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const deviation = deviations?.find(
    ({sourceItemId}) => sourceItemId === answer.itemId,
  );
  const reportDeviation = () =>
    navigation.navigate(DEVIATION_ROUTES.form, {
      prefill: toDeviationFields(run, answer, i18n),
    });
  return (
    <Card>
      <AnswerRow isFlush answer={answer} />
      {deviation && <DeviationRow deviation={deviation} />}
      {deviations && !deviation && (
        <Button
          isCompact
          variant="secondary"
          icon="alert-outline"
          label={t('checklists.reportDeviation')}
          onPress={reportDeviation}
        />
      )}
    </Card>
  );
}
