import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {repeatsEarlierExport} from '@domain/payroll/exports';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {exportPayroll} from '@redux/payroll/exports';
import {PAYROLL_ROUTES} from './routes';

export function ShareExportButton({selection, summary}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const missingKinds = summary.missingWageKinds;

  const shareFile = async () => {
    const isConfirmed =
      !repeatsEarlierExport(selection, summary) ||
      (await requestConfirmation({
        title: t('payroll.repeatTitle'),
        message: t('payroll.repeatMessage'),
        confirmLabel: t('payroll.repeatConfirm'),
      }));
    if (isConfirmed && (await dispatch(exportPayroll(selection, summary)))) {
      showToast(t('payroll.exported'));
    }
  };
  return missingKinds.length > 0 ? (
    <Button
      icon="format-list-numbered"
      label={t('payroll.setWageTypes')}
      onPress={() =>
        navigation.navigate(PAYROLL_ROUTES.wageTypes, {missingKinds})
      }
    />
  ) : (
    <Button
      icon="export-variant"
      label={t('payroll.shareFile')}
      onPress={shareFile}
    />
  );
}
