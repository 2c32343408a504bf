import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '@components/cards/ListRow';
import {EmptyState, NoSearchResults} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {SearchInput} from '@components/inputs/SearchInput';
import {VirtualList} from '@components/lists/VirtualList';
import {useHasRole} from '@hooks/useCurrentUser';
import {useTemplatesQuery} from '@redux/checklists/queries';
import {ChecklistIcon} from '../ChecklistIcon';
import {CHECKLIST_ROUTES} from '../routes';
import {useStarterText} from '../useStarterText';

function NoTemplates({status}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const reason = isSupervisor ? status : 'worker';
  return (
    <EmptyState
      icon={
        status === 'archived' ? 'archive-outline' : 'clipboard-list-outline'
      }
      accent="checklists"
      title={t(`checklists.templates.empty.${reason}.title`)}
      message={t(`checklists.templates.empty.${reason}.message`)}
      action={
        reason === 'active' && {
          label: t('checklists.library.open'),
          icon: 'bookshelf',
          onPress: () => navigation.navigate(CHECKLIST_ROUTES.library),
        }
      }
    />
  );
}

/** A searchable list of the templates that `filters` select. `header` shows under the search field. */
export function TemplateList({filters, header, getSectionTitle, onSelect}) {
  const {t, i18n} = useTranslation();
  const translateText = useStarterText();
  const [search, setSearch] = useState('');
  const query = useTemplatesQuery({
    ...filters,
    search,
    language: i18n.language,
  });
  return (
    <QueryBoundary query={query}>
      {templates => (
        <VirtualList
          isGrouped
          items={templates}
          header={
            <>
              <SearchInput
                placeholder={t('checklists.templates.search')}
                value={search}
                onChangeText={setSearch}
              />
              {search ? null : header}
            </>
          }
          getSectionTitle={getSectionTitle}
          renderItem={template => (
            <ListRow
              leading={
                <ChecklistIcon kind={template.kind} name={template.name} />
              }
              title={translateText(template.name)}
              subtitle={t('checklists.itemCount', {
                count: template.items.length,
              })}
              onPress={() => onSelect(template)}
            />
          )}
          empty={
            search.trim() ? (
              <NoSearchResults />
            ) : (
              <NoTemplates status={filters.status} />
            )
          }
        />
      )}
    </QueryBoundary>
  );
}
