import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {Columns} from '@components/layout/Stack';
import {Figure} from '@components/text/Figure';
import {getMonth} from '@domain/calendar';
import {UNRESOLVED_STATUSES} from '@domain/deviations/deviation';
import {useToday} from '@hooks/useNow';
import {useProjectHoursQuery} from '@redux/projects/projectHours';
import {useRecordSummaryQuery} from '@redux/records';
import {ProjectDeficiencies} from '@screens/inspection/ProjectDeficiencies';
import {formatDuration} from '@translations/formatters';
import {PROJECT_APPEARANCE, PROJECT_STATUS_APPEARANCES} from './appearances';
import {ProjectSites} from './ProjectSites';

export function ProjectSummary({project, onOpenSection}) {
  const {t} = useTranslation();
  const projectId = project.id;
  const {data: hours} = useProjectHoursQuery({
    projectId,
    ...getMonth(useToday()),
  });
  const {data: deviations} = useRecordSummaryQuery({
    entity: 'deviation',
    projectId,
    status: UNRESOLVED_STATUSES,
  });
  return (
    <>
      <Card>
        <ListRow
          isFlush
          leading={<AccentIcon {...PROJECT_APPEARANCE} />}
          title={t('projects.numbered', {number: project.number})}
          subtitle={project.address}
          badges={
            <SyncStateBadge
              record={project}
              fallback={
                <StatusBadge
                  {...PROJECT_STATUS_APPEARANCES[project.status]}
                  label={t(`projects.statuses.${project.status}`)}
                />
              }
            />
          }
        />
      </Card>
      <Columns>
        <Card style={styles.figureCard} onPress={() => onOpenSection('hours')}>
          <AccentIcon icon="clock-outline" accent="hours" />
          <Figure
            label={t('projects.hoursThisMonth')}
            value={hours ? formatDuration(hours.workedMin) : '–'}
          />
        </Card>
        <Card
          style={styles.figureCard}
          onPress={() => onOpenSection('deviations')}>
          <AccentIcon icon="alert-outline" accent="deviations" />
          <Figure
            label={t('projects.openDeviations')}
            value={deviations?.count ?? '–'}
          />
        </Card>
      </Columns>
      <ProjectSites project={project} />
      <ProjectDeficiencies projectId={projectId} />
    </>
  );
}

const styles = StyleSheet.create({figureCard: {flexGrow: 1}});
