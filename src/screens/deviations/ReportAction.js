import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {DEVIATION_ROUTES} from './routes';

export function ReportAction() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="secondary"
      icon="alert-outline"
      label={t('deviations.report')}
      onPress={() => navigation.navigate(DEVIATION_ROUTES.form)}
    />
  );
}
