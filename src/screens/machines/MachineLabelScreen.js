import {useTranslation} from 'react-i18next';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {QrCode} from '@components/media/QrCode';
import {AppText} from '@components/text/AppText';
import {
  buildMachineLabelReport,
  getMachineLabel,
} from '@reports/machines/labelReport';
import {MachineBoundary} from './MachineBoundary';

export function MachineLabelScreen() {
  const {t} = useTranslation();
  return (
    <MachineBoundary>
      {machine => (
        <Screen
          title={t('machines.label.title')}
          footer={
            <ShareReportButton
              variant="primary"
              icon="printer-outline"
              label={t('machines.label.print')}
              buildReport={context => buildMachineLabelReport(context, machine)}
            />
          }>
          <ScrollBody>
            <QrCode {...getMachineLabel(t, machine)} />
            <AppText variant="caption" color="muted" align="center">
              {t('machines.label.hint')}
            </AppText>
          </ScrollBody>
        </Screen>
      )}
    </MachineBoundary>
  );
}
