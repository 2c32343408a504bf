import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/buttons/IconButton';
import {SearchInput} from '@components/inputs/SearchInput';
import {Select} from '@components/inputs/Select';
import {Columns, Row, Stack} from '@components/layout/Stack';
import {useHasRole} from '@hooks/useCurrentUser';
import {useRecordsQuery} from '@redux/records';
import {ProjectFilter} from '@screens/projects/ProjectFilter';
import {CHECKLIST_ROUTES} from './routes';

const SCOPES = ['all', 'own', 'checklists', 'machines'];

/** @param {{filters: {search: string, scope: string, projectId: string}, onChange: (filters: object) => void}} props */
export function RunFilters({filters, onChange}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const hasRuns =
    useRecordsQuery({entity: 'checklistRun', limit: 1}).data?.length !== 0;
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
            color="link"
            label={t('checklists.templates.manage')}
            onPress={() => navigation.navigate(CHECKLIST_ROUTES.templates)}
          />
        )}
      </Row>
      {hasRuns && (
        <Columns gap="sm">
          <Select
            label={t('checklists.show')}
            options={SCOPES.map(value => ({
              value,
              label: t(`checklists.scopes.${value}`),
            }))}
            value={filters.scope}
            onChange={scope => onChange({...filters, scope})}
          />
          <ProjectFilter
            isCompact
            status="active"
            value={filters.projectId}
            onChange={projectId => onChange({...filters, projectId})}
          />
        </Columns>
      )}
    </>
  );
}
