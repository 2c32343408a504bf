import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {LabelledText} from '@components/text/LabelledText';
import {getValidity} from '@domain/certificates/validity';
import {translatePresetTitle} from '@domain/presets';
import {useCompany} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {CardPhoto} from './CardPhoto';
import {CertificateBoundary} from './CertificateBoundary';
import {CertificateFieldList} from './CertificateFieldList';
import {useHolder} from './useHolder';
import {useValidityText} from './useValidityText';
import {getValidityAppearance} from './ValidityBadge';

/** To an inspector, a certificate that expires soon is simply valid. */
function ValidityHeader({certificate}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const validityText = useValidityText(certificate);
  const validity = getValidity(certificate, useToday());
  const shownValidity = validity === 'expiring' ? 'valid' : validity;
  const {tone, icon} = getValidityAppearance(shownValidity);
  return (
    <Row
      accessible
      gap="md"
      style={[styles.section, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Icon name={icon} size={44} color={tone} />
      <Stack isFlexible gap="none">
        <AppText variant="figure" color={tone}>
          {t(`certificates.validities.${shownValidity}`)}
        </AppText>
        <AppText variant="strong" color={tone}>
          {validityText}
        </AppText>
      </Stack>
    </Row>
  );
}

function Presentation({certificate}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const company = useCompany();
  const {name, birthDate, serial} = useHolder(certificate) ?? {};
  const identifier = birthDate
    ? t('certificates.born', {date: formatDate(birthDate, 'full')})
    : serial;
  return (
    <Screen isSurface title={translatePresetTitle(t, certificate.name)}>
      <ScrollBody style={{paddingBottom: insets.bottom}}>
        <ValidityHeader certificate={certificate} />
        {certificate.photoKey && <CardPhoto photoKey={certificate.photoKey} />}
        <Stack style={styles.section}>
          <View>
            <AppText variant="figure">{name}</AppText>
            {identifier ? <AppText color="muted">{identifier}</AppText> : null}
          </View>
          <CertificateFieldList certificate={certificate} />
          <LabelledText
            label={t('certificates.company')}
            value={
              company &&
              `${company.name}\n${t('reports.orgNumber', {number: company.orgNumber})}`
            }
          />
        </Stack>
      </ScrollBody>
    </Screen>
  );
}

/** Fills the screen with one certificate and offers no action, so that the phone can be handed over. */
export function PresentationScreen() {
  return (
    <CertificateBoundary>
      {certificate => <Presentation certificate={certificate} />}
    </CertificateBoundary>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({section: {padding: spacing.lg}});
