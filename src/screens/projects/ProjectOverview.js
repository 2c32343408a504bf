import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Stack} from '@components/layout/Stack';
import {RecordList} from '@components/lists/RecordList';
import {AppText} from '@components/text/AppText';
import {createId} from '@utils/ids';
import {JOB_STATUS_APPEARANCES} from './appearances';
import {JobSheet} from './JobSheet';
import {ProjectSummary} from './ProjectSummary';

export function ProjectOverview({project, onOpenSection}) {
  const {t} = useTranslation();
  const [editedJob, setEditedJob] = useState(null);

  const renderJob = job => (
    <ListRow
      title={job.title}
      badges={
        <SyncStateBadge
          record={job}
          fallback={
            <StatusBadge
              {...JOB_STATUS_APPEARANCES[job.status]}
              label={t(`projects.jobStatuses.${job.status}`)}
            />
          }
        />
      }
      onPress={() => setEditedJob(job)}
    />
  );
  return (
    <>
      <Stack isFlexible>
        <RecordList
          isGrouped
          query={{entity: 'job', projectId: project.id}}
          renderItem={renderJob}
          getSectionTitle={() => t('projects.jobs')}
          header={
            <ProjectSummary project={project} onOpenSection={onOpenSection} />
          }
          empty={
            <AppText color="muted" align="center">
              {t('projects.noJobs')}
            </AppText>
          }
        />
      </Stack>
      <ScreenFooter>
        <Button
          icon="plus"
          label={t('projects.addJob')}
          onPress={() =>
            setEditedJob({
              id: createId(),
              projectId: project.id,
              title: '',
              status: 'open',
            })
          }
        />
      </ScreenFooter>
      {editedJob && (
        <JobSheet job={editedJob} onClosed={() => setEditedJob(null)} />
      )}
    </>
  );
}
