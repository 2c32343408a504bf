import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {EmptyState} from '@components/feedback/EmptyState';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {MonthStepper} from '@components/inputs/MonthStepper';
import {Row} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {Figure} from '@components/text/Figure';
import {getMonth} from '@domain/calendar';
import {isArchivedDate} from '@domain/retention';
import {useToday} from '@hooks/useNow';
import {useArchiveQuery} from '@redux/archive';
import {useProjectHoursQuery} from '@redux/projects/projectHours';
import {formatDuration} from '@translations/formatters';
import {HoursShareRow} from './HoursShareRow';

function listShares({jobTotals, userTotals}) {
  const toShares = (entity, totals) =>
    totals.map(total => ({
      id: `${entity}/${total.id}`,
      entity,
      recordId: total.id,
      workedMin: total.workedMin,
      fraction: total.workedMin / totals[0].workedMin,
    }));
  const hasJobs = jobTotals.some(total => total.id);
  return [
    ...toShares('job', hasJobs ? jobTotals : []),
    ...toShares('user', userTotals),
  ];
}

/** One month's hours on a project, by job and by employee. */
export function ProjectHours({project}) {
  const {t} = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(() => getMonth(today));
  const archiveQuery = useArchiveQuery(
    isArchivedDate(month.firstDate, today) && {entity: 'timeEntry', ...month},
  );
  const hoursQuery = useProjectHoursQuery({projectId: project.id, ...month});
  const query = archiveQuery.isComplete ? hoursQuery : archiveQuery;
  const hours = query.currentData;

  return (
    <VirtualList
      isGrouped
      items={hours ? listShares(hours) : []}
      renderItem={share => <HoursShareRow share={share} />}
      getSectionTitle={share => t(`projects.hoursBy.${share.entity}`)}
      header={
        <Card>
          <MonthStepper
            date={month.firstDate}
            isLast={month.lastDate >= today}
            onChange={date => setMonth(getMonth(date))}
          />
          {hours && (
            <Row wraps>
              <Figure
                label={t('time.worked')}
                value={formatDuration(hours.workedMin)}
              />
              <Figure
                label={t('reviewStatuses.approved')}
                value={formatDuration(hours.approvedMin)}
              />
              <Figure
                label={t('users.title')}
                value={hours.userTotals.length}
              />
            </Row>
          )}
        </Card>
      }
      empty={
        <QueryBoundary query={{...query, data: hours}}>
          {() => (
            <EmptyState
              icon="clock-outline"
              accent="hours"
              title={t('projects.noHours')}
              message={t('projects.noHoursHint')}
            />
          )}
        </QueryBoundary>
      }
    />
  );
}
