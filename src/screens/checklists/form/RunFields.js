import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner} from '@components/feedback/Banner';
import {ProjectField} from '@components/forms/ProjectField';
import {NumberField} from '@components/forms/TextField';
import {Row} from '@components/layout/Stack';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {MachineWarnings} from '@screens/machines/MachineWarnings';

const METER_FIELD_WIDTH = 120;
const PROJECT_FIELD_WIDTH = 220;

/** What comes before the items: warnings, the hours meter of a machine, and the project. */
export function RunFields({machine, startedOn}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const {fontScale} = useWindowDimensions();
  const today = useToday();
  return (
    <>
      {startedOn < today && (
        <Banner
          tone="warning"
          message={t('checklists.startedEarlier', {
            date: formatRelativeDate(startedOn),
          })}
        />
      )}
      {machine && <MachineWarnings machine={machine} />}
      <Row wraps style={styles.fields}>
        {machine && (
          <View
            style={[styles.field, {flexBasis: METER_FIELD_WIDTH * fontScale}]}>
            <NumberField
              name="hoursMeter"
              label={t('checklists.hoursMeter')}
              unit={t('checklists.hoursUnit')}
            />
          </View>
        )}
        <View
          style={[styles.field, {flexBasis: PROJECT_FIELD_WIDTH * fontScale}]}>
          <ProjectField isOptional />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  fields: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
});
