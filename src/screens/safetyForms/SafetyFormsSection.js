import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingButton} from '@components/buttons/FloatingButton';
import {EmptyState} from '@components/feedback/EmptyState';
import {FilterChips} from '@components/inputs/FilterChips';
import {SearchInput} from '@components/inputs/SearchInput';
import {RecordList} from '@components/lists/RecordList';
import {canCreateForm} from '@domain/safetyForms/form';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useFormat} from '@hooks/useFormat';
import {capitalizeText} from '@translations/formatters';
import {KIND_ICONS, KINDS_BY_SECTION} from './kinds';
import {FormCard} from './list/FormCard';
import {KindSheet} from './list/KindSheet';
import {SAFETY_FORM_ROUTES} from './routes';
import {UnsavedWorkBanners} from './UnsavedWorkBanners';

const FILTERS = ['all', 'draft', 'final'];

/** @param {{section: keyof typeof KINDS_BY_SECTION}} props */
export function SafetyFormsSection({section}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormat();
  const user = useCurrentUser();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState('all');
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const kinds = KINDS_BY_SECTION[section];
  const creatableKinds = kinds.filter(kind => canCreateForm(kind, user));
  const emptyKey = `safetyForms.empty.${filter === 'all' ? section : filter}`;

  const openEditor = kind =>
    navigation.navigate(SAFETY_FORM_ROUTES.editor, {kind});
  const closeKindSheet = kind => {
    setIsChoosingKind(false);
    if (kind) {
      openEditor(kind);
    }
  };
  return (
    <>
      <RecordList
        query={{
          entity: 'safetyForm',
          kind: kinds,
          status: filter === 'all' ? undefined : filter,
          search,
          isDescending: true,
        }}
        renderItem={form => <FormCard form={form} />}
        getSectionTitle={form =>
          capitalizeText(formatDate(form.date, 'monthYear'))
        }
        header={
          <>
            <SearchInput
              placeholder={t(`safetyForms.search.${section}`)}
              value={search}
              onChangeText={setSearch}
            />
            <FilterChips
              label={t('common.status')}
              options={FILTERS.map(value => ({
                value,
                label: t(`safetyForms.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
            <UnsavedWorkBanners isIncluded={({kind}) => kinds.includes(kind)} />
          </>
        }
        empty={
          <EmptyState
            icon={KIND_ICONS[kinds[0]]}
            accent="safetyForms"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
      {creatableKinds.length === 1 ? (
        <FloatingButton
          label={t(`safetyForms.newTitles.${creatableKinds[0]}`)}
          onPress={() => openEditor(creatableKinds[0])}
        />
      ) : (
        <FloatingButton
          label={t('safetyForms.newRoundOrMeeting')}
          onPress={() => setIsChoosingKind(true)}
        />
      )}
      {isChoosingKind && (
        <KindSheet kinds={creatableKinds} onClosed={closeKindSheet} />
      )}
    </>
  );
}
