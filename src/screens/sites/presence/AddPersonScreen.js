import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {EmptyState} from '@components/feedback/EmptyState';
import {SearchInput} from '@components/inputs/SearchInput';
import {Screen} from '@components/layout/Screen';
import {UnderlineTabs} from '@components/layout/UnderlineTabs';
import {RecordList} from '@components/lists/RecordList';
import {useSaveAndGoBack} from '@hooks/useSaveAndGoBack';
import {checkInPeople} from '@redux/sites/checkIns';
import {SITE_ROUTES} from '../routes';
import {PersonOption} from './PersonOption';

const SECTIONS = {
  guests: {idField: 'guestId', query: {entity: 'guest'}},
  employees: {idField: 'userId', query: {entity: 'user', status: 'active'}},
};

/** A supervisor checks in remembered guests and colleagues without a phone, several at a time. */
export function AddPersonScreen({navigation, route}) {
  const {t} = useTranslation();
  const saveAndGoBack = useSaveAndGoBack();
  const {siteId} = route.params;
  const [section, setSection] = useState('guests');
  const [search, setSearch] = useState('');
  const [selectionById, setSelectionById] = useState({});
  const {idField, query} = SECTIONS[section];
  const selection = Object.values(selectionById);

  const toggleSelection = ({id}) =>
    setSelectionById(({[id]: selected, ...others}) =>
      selected ? others : {...others, [id]: {[idField]: id}},
    );
  const checkInSelection = () =>
    saveAndGoBack(
      checkInPeople(siteId, selection),
      t('sites.people.checkedIn', {count: selection.length}),
    );
  return (
    <Screen
      title={t('sites.people.add')}
      tabs={
        <UnderlineTabs
          tabs={Object.keys(SECTIONS).map(value => ({
            value,
            label: t(`sites.people.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      }
      footer={
        selection.length > 0 ? (
          <Button
            icon="map-marker-check"
            label={t('sites.people.checkIn', {count: selection.length})}
            onPress={checkInSelection}
          />
        ) : (
          <Button
            icon="account-plus-outline"
            variant={section === 'guests' ? 'primary' : 'secondary'}
            label={t('sites.guest.add')}
            onPress={() =>
              navigation.navigate(SITE_ROUTES.guestForm, {siteId, name: search})
            }
          />
        )
      }>
      <RecordList
        key={section}
        isGrouped
        query={{...query, search}}
        header={
          <SearchInput
            value={search}
            onChangeText={setSearch}
            placeholder={t('common.searchEmployees')}
          />
        }
        renderItem={person => (
          <PersonOption
            person={person}
            siteId={siteId}
            isSelected={person.id in selectionById}
            onPress={() => toggleSelection(person)}
          />
        )}
        empty={
          <EmptyState
            icon="badge-account-outline"
            accent="certificates"
            title={t('sites.guest.emptyTitle')}
            message={t('sites.guest.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
