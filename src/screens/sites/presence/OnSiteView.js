import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Columns, Stack} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {Figure} from '@components/text/Figure';
import {useOpenStaysQuery} from '@redux/sites/queries';
import {ListSyncStatus} from './ListSyncStatus';
import {StayRow} from './StayRow';

function CountCard({icon, accent, label, count}) {
  return (
    <Card>
      <Stack gap="sm">
        <AccentIcon icon={icon} accent={accent} />
        <Figure label={label} value={count} />
      </Stack>
    </Card>
  );
}

function Headcounts({stays}) {
  const {t} = useTranslation();
  const guestCount = stays.filter(stay => stay.guestId).length;
  return (
    <Columns>
      <CountCard
        icon="account-hard-hat-outline"
        accent="sites"
        label={t('sites.people.employees')}
        count={stays.length - guestCount}
      />
      <CountCard
        icon="badge-account-outline"
        accent="certificates"
        label={t('sites.people.guests')}
        count={guestCount}
      />
    </Columns>
  );
}

export function OnSiteView({site}) {
  const {t} = useTranslation();
  const query = useOpenStaysQuery(site.id);
  return (
    <QueryBoundary query={query}>
      {stays => (
        <VirtualList
          isGrouped
          header={
            <>
              <Headcounts stays={stays} />
              <ListSyncStatus />
            </>
          }
          items={stays}
          renderItem={stay => <StayRow stay={stay} />}
          empty={
            <EmptyState
              icon="account-group-outline"
              accent="sites"
              title={t('sites.now.emptyTitle')}
              message={t('sites.now.emptyHint')}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
