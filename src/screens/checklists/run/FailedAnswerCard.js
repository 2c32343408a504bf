import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {RowGroup} from '@components/cards/RowGroup';
import {Icon} from '@components/text/Icon';
import {toDeviationFields} from '@domain/checklists/run';
import {useRecord} from '@redux/records';
import {DeviationStatusBadge} from '@screens/deviations/DeviationStatusBadge';
import {
  DEVIATION_ROUTES,
  getDeviationDestination,
} from '@screens/deviations/routes';
import {AnswerRow} from './AnswerRow';

/** A failed answer with its deviation, or a button that reports one. `deviations` are the run's, once loaded. */
export function FailedAnswerCard({run, answer, deviations}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const deviation = deviations?.find(
    ({sourceItemId}) => sourceItemId === answer.itemId,
  );
  const assignee = useRecord('user', deviation?.assigneeId);
  const reportDeviation = () =>
    navigation.navigate(DEVIATION_ROUTES.form, {
      prefill: toDeviationFields(run, answer, i18n),
    });
  return (
    <Card>
      <AnswerRow isFlush answer={answer} />
      {deviation && (
        <RowGroup>
          <ListRow
            title={t('checklists.deviation')}
            subtitle={assignee?.name}
            leading={<Icon name="alert-outline" color="link" />}
            badges={<DeviationStatusBadge status={deviation.status} />}
            onPress={() =>
              navigation.navigate(...getDeviationDestination(deviation.id))
            }
          />
        </RowGroup>
      )}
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
