import {useTranslation} from 'react-i18next';
import {Select} from '@components/inputs/Select';
import {getProjectLabel} from '@domain/projects';
import {useRecordsQuery} from '@redux/records';

/** Selects all projects or one of them. Deviations outlive a project, so finished ones are listed too. */
export function ProjectFilter({value, onChange}) {
  const {t} = useTranslation();
  const {data: projects = []} = useRecordsQuery({entity: 'project'});
  return (
    <Select
      label={t('common.project')}
      options={projects.map(project => ({
        value: project.id,
        label: getProjectLabel(project),
      }))}
      value={value}
      onChange={onChange}
      noneLabel={t('deviations.allProjects')}
      valueLabel={t('deviations.allProjects')}
      searchPlaceholder={t('common.searchProjects')}
    />
  );
}
