import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {RowGroup} from '@components/cards/RowGroup';
import {Banner} from '@components/feedback/Banner';
import {FieldFrame, useFormField} from '@components/forms/FieldFrame';
import {OptionRow} from '@components/inputs/OptionRow';
import {SearchInput} from '@components/inputs/SearchInput';
import {getProjectLabel} from '@domain/projects';
import {matchesSearch} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useRecord, useRecordsQuery} from '@redux/records';
import {useProjectSelection} from './useProjectSelection';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_STEP = 20;

/** The active projects as a searchable list, with the recently used ones first. */
export function ProjectListField({recentProjects}) {
  const {t} = useTranslation();
  const {formatRelativeDate} = useFormat();
  const field = useFormField('projectId');
  const selectProject = useProjectSelection();
  const selected = useRecord('project', field.value);
  const [search, setSearch] = useState('');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const {data: matches} = useRecordsQuery({
    entity: 'project',
    status: 'active',
    search,
    limit: rowCount + 1,
  });

  const usedDates = new Map(
    recentProjects.map(({project, date}) => [project.id, date]),
  );
  const projects = [
    ...recentProjects
      .map(({project}) => project)
      .filter(project => matchesSearch(search, getProjectLabel(project))),
    ...(matches ?? []).filter(project => !usedDates.has(project.id)),
  ];
  const rows = projects.slice(0, rowCount);
  if (selected && !search && !rows.some(({id}) => id === selected.id)) {
    rows.unshift(selected);
  }

  return (
    <>
      <SearchInput
        placeholder={t('common.searchProjects')}
        value={search}
        onChangeText={setSearch}
      />
      <FieldFrame field={field}>
        {matches?.length === 0 && (
          <Banner
            tone="neutral"
            message={t(search ? 'common.noResults' : 'common.noActiveProjects')}
          />
        )}
        <RowGroup>
          {rows.map(project => (
            <OptionRow
              key={project.id}
              title={getProjectLabel(project)}
              subtitle={
                usedDates.has(project.id)
                  ? t('time.usedOn', {
                      date: formatRelativeDate(usedDates.get(project.id)),
                    })
                  : project.address
              }
              isSelected={project.id === field.value}
              onPress={() => selectProject(project.id)}
            />
          ))}
        </RowGroup>
        {projects.length > rowCount && (
          <Button
            variant="text"
            label={t('common.showMore')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </FieldFrame>
    </>
  );
}
