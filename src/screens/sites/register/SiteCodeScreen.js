import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {EmptyState} from '@components/feedback/EmptyState';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {QrCode} from '@components/media/QrCode';
import {AppText} from '@components/text/AppText';
import {formatSiteCode} from '@domain/qrCodes';
import {requestNewCode} from '@domain/sites/siteForm';
import {ROUTES} from '@navigation/routes';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {saveRecord} from '@redux/records';
import {buildPosterReport} from '@reports/sites/posterReport';
import {SiteBoundary} from '../SiteBoundary';

/** The server makes the token, so a new or replaced code appears after the next sync. */
function PendingCode() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('sites.code.title')}>
      <ScrollBody>
        <EmptyState
          icon="cloud-sync-outline"
          accent="sites"
          title={t('sites.code.pendingTitle')}
          message={t('sites.code.pendingHint')}
          action={{
            variant: 'secondary',
            label: t('sites.code.showSync'),
            onPress: () => navigation.navigate(ROUTES.sync),
          }}
        />
      </ScrollBody>
    </Screen>
  );
}

function SiteCode({site}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const replaceCode = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sites.code.replaceTitle'),
      message: t('sites.code.replaceMessage'),
      confirmLabel: t('sites.code.replace'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(saveRecord('site', requestNewCode(site)));
      showToast(t('sites.code.replaced'));
    }
  };
  return (
    <Screen
      title={t('sites.code.title')}
      footer={
        <ShareReportButton
          variant="primary"
          icon="printer-outline"
          label={t('sites.code.print')}
          buildReport={context => buildPosterReport(context, site)}
        />
      }>
      <ScrollBody>
        <QrCode
          value={formatSiteCode(site)}
          title={site.name}
          caption={t('sites.code.instruction')}
        />
        <AppText variant="caption" color="muted" align="center">
          {t('sites.code.hint')}
        </AppText>
        <Button
          variant="dangerText"
          icon="autorenew"
          label={t('sites.code.replace')}
          onPress={replaceCode}
        />
      </ScrollBody>
    </Screen>
  );
}

export function SiteCodeScreen() {
  return (
    <SiteBoundary>
      {site => (site.qrToken ? <SiteCode site={site} /> : <PendingCode />)}
    </SiteBoundary>
  );
}
