import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Gradient} from '@components/layout/Gradient';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {ACCENTS} from '@constants/theme';
import {getValidity} from '@domain/certificates/validity';
import {translatePresetTitle} from '@domain/presets';
import {useToday} from '@hooks/useNow';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {useHolder} from './useHolder';
import {useValidityText} from './useValidityText';
import {ValidityBadge} from './ValidityBadge';

/** The certificate drawn as a card, which is red once it has expired. */
export function CertificateCard({certificate}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const holder = useHolder(certificate);
  const validityText = useValidityText(certificate);
  const isExpired = getValidity(certificate, useToday()) === 'expired';
  const color = isExpired ? 'onPrimary' : 'onAccent';
  const backgroundColor = isExpired ? colors.destructive : ACCENTS.certificates;
  return (
    <Stack style={[styles.card, {backgroundColor}]}>
      {!isExpired && (
        <Gradient startColor={ACCENTS.certificates} endColor={ACCENTS.hours} />
      )}
      <Row wraps style={styles.top}>
        <Icon name="certificate-outline" size={36} color={color} />
        <Row wraps>
          <SyncStateBadge record={certificate} />
          <ValidityBadge certificate={certificate} />
        </Row>
      </Row>
      <View>
        <AppText variant="figure" color={color}>
          {translatePresetTitle(t, certificate.name)}
        </AppText>
        <AppText variant="strong" color={color}>
          {holder?.name}
        </AppText>
        <AppText color={color}>{validityText}</AppText>
      </View>
      {certificate.operatorClasses.length > 0 && (
        <Row wraps>
          {certificate.operatorClasses.map(operatorClass => (
            <View key={operatorClass} style={styles.operatorClass}>
              <AppText variant="heading" color="ink">
                {operatorClass}
              </AppText>
            </View>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    card: {borderRadius: radii.card, overflow: 'hidden', padding: spacing.lg},
    top: {justifyContent: 'space-between'},
    operatorClass: {
      backgroundColor: colors.paper,
      borderRadius: radii.badge,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
    },
  });
