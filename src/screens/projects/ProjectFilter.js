import {useTranslation} from 'react-i18next';
import {Select} from '@components/inputs/Select';
import {getProjectLabel} from '@domain/projects';
import {useRecordsQuery} from '@redux/records';

/** A `Select` of all projects or one of them. Without `status` it lists finished projects too. */
export function ProjectFilter({status, ...selectProps}) {
  const {t} = useTranslation();
  const {data: projects = []} = useRecordsQuery({entity: 'project', status});
  return (
    <Select
      label={t('common.project')}
      noneLabel={t('projects.all')}
      options={projects.map(project => ({
        value: project.id,
        label: getProjectLabel(project),
      }))}
      searchPlaceholder={t('common.searchProjects')}
      {...selectProps}
    />
  );
}
