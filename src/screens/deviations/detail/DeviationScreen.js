import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {Banner} from '@components/feedback/Banner';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {ScrollBody} from '@components/layout/ScrollBody';
import {getDeviationHeading} from '@domain/deviations/descriptions';
import {canEditReport} from '@domain/deviations/deviation';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {ROUTES} from '@navigation/routes';
import {useDeviationDetailsQuery} from '@redux/deviations/queries';
import {buildDeviationReport} from '@reports/deviations/deviationReport';
import {DeviationBoundary} from '../DeviationBoundary';
import {EmergencyCalls} from '../EmergencyCalls';
import {DEVIATION_ROUTES} from '../routes';
import {DeviationActions} from './DeviationActions';
import {DetailsSection} from './DetailsSection';
import {FollowUpSection} from './FollowUpSection';
import {ReportCard} from './ReportCard';
import {Timeline} from './Timeline';

function DeviationBody({details}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh();
  const {syncState, injury, status} = details.deviation;
  return (
    <ScrollBody refreshControl={refreshControl}>
      {syncState === 'failed' && (
        <Banner
          tone="danger"
          icon="cloud-alert-outline"
          message={t('deviations.syncFailed')}
          actionLabel={t('sync.review')}
          onPress={() => navigation.navigate(ROUTES.sync, {}, {pop: true})}
        />
      )}
      {injury === 'serious' && status !== 'closed' && <EmergencyCalls />}
      <ReportCard deviation={details.deviation} />
      <FollowUpSection details={details} />
      <DetailsSection details={details} />
      <Timeline details={details} />
    </ScrollBody>
  );
}

function DeviationView({deviation}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useDeviationDetailsQuery(deviation);
  const editReport = () =>
    navigation.navigate(DEVIATION_ROUTES.form, {deviationId: deviation.id});
  return (
    <Screen
      title={getDeviationHeading(t, deviation)}
      actions={
        <>
          {canEditReport(deviation, user) && (
            <IconButton
              icon="pencil-outline"
              size={24}
              color="link"
              label={t('deviations.editReport')}
              onPress={editReport}
            />
          )}
          <ShareReportButton
            variant="text"
            icon="export-variant"
            label={t('deviations.pdf')}
            aria-label={t('reports.share')}
            buildReport={context => buildDeviationReport(context, deviation)}
          />
        </>
      }
      footer={<DeviationActions deviation={deviation} />}>
      <QueryBoundary query={query}>
        {details => <DeviationBody details={details} />}
      </QueryBoundary>
    </Screen>
  );
}

export function DeviationScreen({route}) {
  return (
    <DeviationBoundary route={route}>
      {deviation => <DeviationView deviation={deviation} />}
    </DeviationBoundary>
  );
}
