import {useTranslation} from 'react-i18next';
import {getProjectLabel} from '@domain/projects';
import {useRecord, useRecordsQuery} from '@redux/records';
import {useFormField} from './FieldFrame';
import {SelectField} from './SelectField';

/** Picks an active project, searchable by number or name. */
export function ProjectField({name = 'projectId', isOptional, ...props}) {
  const {t} = useTranslation();
  const {data: projects} = useRecordsQuery({
    entity: 'project',
    status: 'active',
  });
  const selected = useRecord('project', useFormField(name).value);
  return (
    <SelectField
      name={name}
      label={t('common.project')}
      hint={projects?.length === 0 ? t('common.noActiveProjects') : undefined}
      options={(projects ?? []).map(project => ({
        value: project.id,
        label: getProjectLabel(project),
        description: project.address,
      }))}
      valueLabel={getProjectLabel(selected)}
      noneLabel={isOptional ? t('common.noProject') : undefined}
      searchPlaceholder={t('common.searchProjects')}
      {...props}
    />
  );
}
