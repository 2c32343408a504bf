import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {Banner} from '@components/feedback/Banner';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {ScrollBody} from '@components/layout/ScrollBody';
import {Stack} from '@components/layout/Stack';
import {findDueCheck} from '@domain/machines/checks';
import {useHasRole} from '@hooks/useCurrentUser';
import {useToday} from '@hooks/useNow';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {useMachineOverviewQuery} from '@redux/machines/queries';
import {ArchiveButton} from './ArchiveButton';
import {ChecksSection} from './ChecksSection';
import {DetailsSection} from './DetailsSection';
import {FaultsSection} from './FaultsSection';
import {MachineHero} from './MachineHero';
import {OutOfServiceNotice} from './OutOfServiceNotice';
import {RequirementBanners} from './RequirementBanners';
import {useStartCheck} from './useStartCheck';

function Overview({overview}) {
  const {t} = useTranslation();
  const {machine, checks, failedRunIds, status} = overview;
  const isSupervisor = useHasRole('supervisor');
  const refreshControl = usePullToRefresh();
  const startCheck = useStartCheck(machine);
  const isArchived = status === 'archived';
  const dueCheck =
    !isArchived && status !== 'outOfService' && findDueCheck(checks);
  return (
    <>
      <Stack isFlexible>
        <ScrollBody refreshControl={refreshControl}>
          {isArchived && (
            <Banner
              tone="neutral"
              icon="archive-outline"
              message={t('machines.archive.notice')}
            />
          )}
          <OutOfServiceNotice machine={machine} failedRunIds={failedRunIds} />
          <MachineHero overview={overview} />
          {!isArchived && <RequirementBanners overview={overview} />}
          <ChecksSection machine={machine} checks={checks} />
          <FaultsSection machine={machine} />
          <DetailsSection machine={machine} />
          {isSupervisor && <ArchiveButton machine={machine} />}
        </ScrollBody>
      </Stack>
      {dueCheck && (
        <ScreenFooter>
          <Button
            icon="clipboard-check-outline"
            label={t(`machines.checks.${dueCheck.kind}.start`)}
            onPress={() => startCheck(dueCheck.templateId)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export function OverviewView({machine}) {
  const query = useMachineOverviewQuery({machine, today: useToday()});
  return (
    <QueryBoundary query={query}>
      {overview => <Overview overview={overview} />}
    </QueryBoundary>
  );
}
