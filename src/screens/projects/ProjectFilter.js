import {useTranslation} from 'react-i18next';
import {Select} from '@components/inputs/Select';
import {getProjectLabel} from '@domain/projects';
import {useRecordsQuery} from '@redux/records';

/**
 * Selects all projects or one of them. Without `status` it lists finished projects too.
 * `isCompact` shortens the text for half of a screen's width.
 */
export function ProjectFilter({status, isCompact, value, onChange}) {
  const {t} = useTranslation();
  const allLabel = isCompact ? t('projects.allShort') : t('projects.all');
  const {data: projects = []} = useRecordsQuery({entity: 'project', status});
  return (
    <Select
      label={t('common.project')}
      options={[
        {value: '', label: allLabel},
        ...projects.map(project => ({
          value: project.id,
          label: getProjectLabel(project),
        })),
      ]}
      value={value}
      onChange={onChange}
      searchPlaceholder={t('common.searchProjects')}
    />
  );
}
