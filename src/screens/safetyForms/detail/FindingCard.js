import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {RowGroup} from '@components/cards/RowGroup';
import {PhotoGrid} from '@components/media/PhotoGrid';
import {LabelledText} from '@components/text/LabelledText';
import {toDeviationFields} from '@domain/safetyForms/findings';
import {useRecordsQuery} from '@redux/records';
import {DeviationRow} from '@screens/deviations/DeviationRow';
import {DEVIATION_ROUTES} from '@screens/deviations/routes';
import {NumberedHeading} from '../NumberedHeading';

/** The link is stored on the deviation, so a finding of a final form can still become one. */
export function FindingCard({form, finding, number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: formDeviations} = useRecordsQuery({
    entity: 'deviation',
    sourceId: form.id,
  });
  const deviations = formDeviations?.filter(
    deviation => deviation.sourceItemId === finding.id,
  );
  return (
    <Card>
      <NumberedHeading number={number} title={finding.description} />
      {finding.photoKeys.length > 0 && (
        <PhotoGrid photoKeys={finding.photoKeys} />
      )}
      <LabelledText
        label={t('safetyForms.measures')}
        value={finding.measures}
      />
      {deviations?.length > 0 && (
        <RowGroup>
          {deviations.map(deviation => (
            <DeviationRow
              key={deviation.id}
              deviation={deviation}
              leading={null}
              subtitle={t('safetyForms.linkedDeviation')}
            />
          ))}
        </RowGroup>
      )}
      {deviations?.length === 0 && (
        <Button
          isCompact
          variant="secondary"
          icon="alert-outline"
          label={t('safetyForms.createDeviation')}
          onPress={() =>
            navigation.navigate(DEVIATION_ROUTES.form, {
              prefill: toDeviationFields(form, finding),
            })
          }
        />
      )}
    </Card>
  );
}
