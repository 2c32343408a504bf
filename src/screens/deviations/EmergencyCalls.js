import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useStyles} from '@providers/ThemeProvider';

// Arbeidsmiljøloven § 5-2 requires the employer to notify the last two at once.
const PHONE_NUMBERS = {
  ambulance: '113',
  police: '112',
  labourInspection: '73 19 97 00',
};

/** Shows who must be called after a serious injury, with a button for each. */
export function EmergencyCalls() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <AppText role="heading" variant="heading" color="danger">
          {t('deviations.emergency.title')}
        </AppText>
        <AppText variant="caption">{t('deviations.emergency.duty')}</AppText>
      </Stack>
      <Stack gap="sm">
        {Object.entries(PHONE_NUMBERS).map(([service, number]) => (
          <Button
            key={service}
            isCompact
            variant={service === 'ambulance' ? 'destructive' : 'secondary'}
            icon="phone"
            label={t(`deviations.emergency.${service}`, {
              number: number.replaceAll(' ', '\u00a0'),
            })}
            onPress={() => Linking.openURL(`tel:${number.replaceAll(' ', '')}`)}
          />
        ))}
      </Stack>
    </Card>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {backgroundColor: colors.dangerTint, borderColor: colors.danger},
  });
