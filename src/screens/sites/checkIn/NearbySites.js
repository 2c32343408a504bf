import {useTranslation} from 'react-i18next';
import {EmptyState} from '@components/feedback/EmptyState';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SectionHeader} from '@components/layout/SectionHeader';
import {VirtualList} from '@components/lists/VirtualList';
import {AppText} from '@components/text/AppText';
import {formatDistance, sortByProximity} from '@domain/sites/proximity';
import {useFormat} from '@hooks/useFormat';
import {useServices} from '@providers/ServicesProvider';
import {NoSites} from '../NoSites';
import {SiteRow} from '../SiteRow';
import {PresenceCard} from './PresenceCard';

function Distance({site}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <>
      <AppText variant="label">
        {formatDistance(site.distanceM, format)}
      </AppText>
      {site.range === 'inside' && (
        <StatusBadge
          tone="success"
          icon="check"
          label={t('sites.nearby.inRange')}
        />
      )}
    </>
  );
}

function NoPosition({location}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const states = {
    denied: {
      icon: 'map-marker-off-outline',
      action: {
        variant: 'secondary',
        label: t('common.openSettings'),
        onPress: permissions.openSettings,
      },
    },
    locating: {icon: 'crosshairs-gps'},
    noFix: {
      icon: 'crosshairs-question',
      action: {
        variant: 'secondary',
        icon: 'refresh',
        label: t('common.retry'),
        onPress: location.refreshPosition,
      },
    },
  };
  const attemptName = location.isLocating ? 'locating' : 'noFix';
  const name = location.isDenied ? 'denied' : attemptName;
  return (
    <EmptyState
      accent="sites"
      title={t(`sites.nearby.${name}.title`)}
      message={t(`sites.nearby.${name}.message`)}
      {...states[name]}
    />
  );
}

/** The sites in order of distance, or the reason that the phone has no position. */
export function NearbySites({sites, location, onChoose}) {
  const {t} = useTranslation();
  const {isDenied, isLocating, refreshPosition} = location;
  const position = isDenied ? null : location.position;
  const items = position ? sortByProximity(sites, position) : [];
  return (
    <VirtualList
      isGrouped
      header={
        <>
          <PresenceCard hasCheckOut />
          {items.length > 0 && (
            <SectionHeader
              title={t('sites.nearby.title')}
              actionLabel={t(
                isLocating ? 'sites.nearby.updating' : 'sites.nearby.update',
              )}
              onAction={refreshPosition}
            />
          )}
        </>
      }
      items={items}
      renderItem={site => (
        <SiteRow
          site={site}
          badges={<Distance site={site} />}
          onPress={() => onChoose(site)}
        />
      )}
      empty={
        sites.length === 0 ? <NoSites /> : <NoPosition location={location} />
      }
    />
  );
}
