import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {Avatar} from '@components/cards/AccentIcon';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {SectionHeader} from '@components/layout/SectionHeader';
import {VirtualList} from '@components/lists/VirtualList';
import {formatStay} from '@domain/sites/checkIns';
import {listMissingSiteFields} from '@domain/sites/crew';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useNow} from '@hooks/useNow';
import {useCrewQuery} from '@redux/sites/queries';
import {buildCrewListReport} from '@reports/sites/crewListReport';
import {SITE_ROUTES} from '../routes';
import {describeMethod, describeMissingFields} from './stayTexts';
import {SubtitleWarning} from './SubtitleWarning';

function CrewRow({member, date}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {kind, name, employer, stays, missingFields} = member;
  const lastStay = stays.at(-1);
  const details = [
    stays.map(stay => formatStay(stay, date, {t, format})).join(', '),
    kind === 'employee' ? describeMethod(t, lastStay) : employer,
  ];
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        <>
          {joinTexts(details)}
          {missingFields.length > 0 && (
            <SubtitleWarning
              icon="alert-outline"
              text={describeMissingFields(t, missingFields)}
            />
          )}
        </>
      }
      onPress={() =>
        navigation.navigate(SITE_ROUTES.stay, {checkInId: lastStay.id})
      }
    />
  );
}

function CrewHeader({site, crew}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const missingSiteFields = listMissingSiteFields(site);
  const count = crew.filter(member => member.missingFields.length > 0).length;
  return (
    <>
      {missingSiteFields.length > 0 && (
        <Banner
          tone="warning"
          message={describeMissingFields(t, missingSiteFields)}
          actionLabel={t('sites.edit')}
          onPress={() =>
            navigation.navigate(SITE_ROUTES.form, {siteId: site.id})
          }
        />
      )}
      {count > 0 && (
        <Banner
          tone="warning"
          message={t('sites.crew.incompleteCount', {count})}
        />
      )}
      <SectionHeader title={t('sites.people.count', {count: crew.length})} />
    </>
  );
}

/** Everyone who was on a site on `date`, above the button that shares the list. */
export function CrewList({site, date}) {
  const {t} = useTranslation();
  const now = useNow();
  const query = useCrewQuery({
    siteId: site.id,
    firstDate: date,
    lastDate: date,
    now,
  });
  return (
    <QueryBoundary query={query}>
      {crew => (
        <>
          <VirtualList
            isGrouped
            header={crew.length > 0 && <CrewHeader site={site} crew={crew} />}
            items={crew}
            renderItem={member => <CrewRow member={member} date={date} />}
            empty={
              <EmptyState
                icon="calendar-blank-outline"
                accent="sites"
                title={t('sites.crew.emptyTitle')}
                message={t('sites.crew.emptyHint')}
              />
            }
          />
          {crew.length > 0 && (
            <ScreenFooter>
              <ShareReportButton
                variant="primary"
                label={t('sites.crew.share')}
                buildReport={context =>
                  buildCrewListReport(context, {site, date, now})
                }
              />
            </ScreenFooter>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
