import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@components/buttons/Button';
import {SITE_ROUTES} from './routes';

/** Other props go to `Button`. */
export function ScanButton(buttonProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="qrcode-scan"
      label={t('sites.scan.title')}
      onPress={() => navigation.navigate(SITE_ROUTES.scan)}
      {...buttonProps}
    />
  );
}

export function ScanAction() {
  return <ScanButton isCompact variant="secondary" style={styles.action} />;
}

// The label stays on one line in half of a 320 dp screen.
const styles = StyleSheet.create({action: {paddingHorizontal: 0}});
