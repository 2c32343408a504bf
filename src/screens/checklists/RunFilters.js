import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {FilterBanner} from '@components/feedback/FilterBanner';
import {FilterButton} from '@components/inputs/FilterButton';
import {FilterChips} from '@components/inputs/FilterChips';
import {SearchInput} from '@components/inputs/SearchInput';
import {Row, Stack} from '@components/layout/Stack';
import {getProjectLabel} from '@domain/projects';
import {useHasRole} from '@hooks/useCurrentUser';
import {useRecord} from '@redux/records';
import {ProjectFilter} from '@screens/projects/ProjectFilter';
import {CHECKLIST_ROUTES} from './routes';

const SCOPES = ['all', 'own', 'checklists', 'machines'];

/** @param {{filters: {search: string, scope: string, projectId: string}, onChange: (filters: object) => void}} props */
export function RunFilters({filters, onChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const project = useRecord('project', filters.projectId);
  const setProjectId = projectId => onChange({...filters, projectId});
  return (
    <>
      <Row gap="xs">
        <Stack isFlexible>
          <SearchInput
            placeholder={t('checklists.search')}
            value={filters.search}
            onChangeText={search => onChange({...filters, search})}
          />
        </Stack>
        {isSupervisor && (
          <IconButton
            icon="clipboard-edit-outline"
            label={t('checklists.templates.manage')}
            onPress={() => navigation.navigate(CHECKLIST_ROUTES.templates)}
          />
        )}
        <ProjectFilter
          Trigger={FilterButton}
          status="active"
          value={filters.projectId}
          onChange={setProjectId}
        />
      </Row>
      <FilterChips
        label={t('checklists.show')}
        options={SCOPES.map(value => ({
          value,
          label: t(`checklists.scopes.${value}`),
        }))}
        value={filters.scope}
        onChange={scope => onChange({...filters, scope})}
      />
      <FilterBanner
        description={getProjectLabel(project)}
        onClear={() => setProjectId('')}
      />
    </>
  );
}
