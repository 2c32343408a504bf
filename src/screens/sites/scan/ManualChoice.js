import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, NoSearchResults} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {RecordList} from '@components/lists/RecordList';
import {VirtualList} from '@components/lists/VirtualList';
import {getProjectLabel} from '@domain/projects';
import {isBlank, matchesSearch, toSearchText} from '@domain/text';
import {useActiveSitesQuery} from '@redux/sites/queries';
import {MachineRow} from '@screens/machines/MachineRow';
import {CheckInSheet} from '../checkIn/CheckInSheet';
import {NoSites} from '../NoSites';
import {SiteRow} from '../SiteRow';

function SiteChoice({search, header}) {
  const query = useActiveSitesQuery();
  const [chosenSite, setChosenSite] = useState(null);
  const isMatch = ({name, address, project}) =>
    matchesSearch(
      search,
      toSearchText(name, address, getProjectLabel(project)),
    );
  return (
    <>
      <QueryBoundary query={query}>
        {sites => (
          <VirtualList
            isGrouped
            header={header}
            items={sites.filter(isMatch)}
            renderItem={site => (
              <SiteRow site={site} onPress={() => setChosenSite(site)} />
            )}
            empty={isBlank(search) ? <NoSites /> : <NoSearchResults />}
          />
        )}
      </QueryBoundary>
      {chosenSite && (
        <CheckInSheet
          arrival={{site: chosenSite, method: 'manual'}}
          onDismissed={() => setChosenSite(null)}
        />
      )}
    </>
  );
}

/** Sites and machines to choose from without a camera. `children` shows the reason. */
export function ManualChoice({children}) {
  const {t} = useTranslation();
  const [section, setSection] = useState('sites');
  const [search, setSearch] = useState('');
  const header = (
    <>
      {children}
      <SearchInput
        value={search}
        onChangeText={setSearch}
        placeholder={t('common.search')}
      />
    </>
  );
  return (
    <Screen
      title={t('sites.scan.chooseFromList')}
      tabs={
        <UnderlineTabs
          tabs={[
            {value: 'sites', label: t('sites.title')},
            {value: 'machines', label: t('sites.scan.machines')},
          ]}
          value={section}
          onChange={setSection}
        />
      }>
      {section === 'sites' ? (
        <SiteChoice search={search} header={header} />
      ) : (
        <RecordList
          isGrouped
          header={header}
          query={{entity: 'machine', status: 'active', search}}
          renderItem={machine => <MachineRow machine={machine} />}
          empty={
            <EmptyState
              icon="excavator"
              accent="machines"
              title={t('sites.scan.noMachines')}
              message={t('sites.scan.noMachinesHint')}
            />
          }
        />
      )}
    </Screen>
  );
}
