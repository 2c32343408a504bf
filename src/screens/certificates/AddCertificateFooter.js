import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {CERTIFICATE_ROUTES} from './routes';

/** @param {{holder?: {userId: string} | {machineId: string}}} props */
export function AddCertificateFooter({holder = {}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFooter>
      <Button
        icon="plus"
        label={t('certificates.add')}
        onPress={() => navigation.navigate(CERTIFICATE_ROUTES.form, holder)}
      />
    </ScreenFooter>
  );
}
