import {useTranslation} from 'react-i18next';
import {Banner} from '@components/feedback/Banner';
import {useToday} from '@hooks/useNow';
import {useMachineOverviewQuery} from '@redux/machines/queries';
import {RequirementBanners} from './RequirementBanners';

/** What an operator must know before using `machine`, as sibling banners. */
export function MachineWarnings({machine}) {
  const {t} = useTranslation();
  const {data: overview} = useMachineOverviewQuery({
    machine,
    today: useToday(),
  });
  if (!overview) {
    return null;
  }
  return (
    <>
      {overview.failedRunIds.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-octagon"
          message={`${t('machines.outOfService')}. ${t('machines.outOfServiceHint')}`}
        />
      )}
      <RequirementBanners overview={overview} />
    </>
  );
}
