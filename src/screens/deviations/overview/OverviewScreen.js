import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {addMonths} from '@domain/calendar';
import {
  getOverviewPeriod,
  OVERVIEW_MONTH_COUNT,
} from '@domain/deviations/overview';
import {useToday} from '@hooks/useNow';
import {useOverviewQuery} from '@redux/deviations/queries';
import {ProjectFilter} from '@screens/projects/ProjectFilter';
import {BacklogCard} from './BacklogCard';
import {OverdueRow, ProjectSummaryRow} from './OverviewRows';
import {PeriodCard} from './PeriodCard';

function listRows({overdue, projects}, {hasProjects}) {
  return [
    ...overdue.map(deviation => ({id: deviation.id, deviation})),
    ...(hasProjects ? projects : []).map(summary => ({
      id: `project/${summary.projectId}`,
      summary,
    })),
  ];
}

export function OverviewScreen({route}) {
  const {t} = useTranslation();
  const today = useToday();
  const [projectId, setProjectId] = useState(route.params?.projectId ?? '');
  const [periodOffset, setPeriodOffset] = useState(
    route.params?.periodOffset ?? 0,
  );
  const period = getOverviewPeriod(
    addMonths(today, periodOffset * OVERVIEW_MONTH_COUNT),
  );
  const query = useOverviewQuery({
    projectId: projectId || undefined,
    period,
    today,
  });
  return (
    <Screen title={t('safetyOverview.title')}>
      <QueryBoundary query={query}>
        {overview => (
          <VirtualList
            isGrouped
            items={listRows(overview, {hasProjects: !projectId})}
            renderItem={({deviation, summary}) =>
              deviation ? (
                <OverdueRow deviation={deviation} />
              ) : (
                <ProjectSummaryRow
                  summary={summary}
                  periodOffset={periodOffset}
                />
              )
            }
            getSectionTitle={({deviation}) =>
              t(deviation ? 'deviations.overdue' : 'safetyOverview.byProject')
            }
            header={
              <>
                <ProjectFilter value={projectId} onChange={setProjectId} />
                <BacklogCard overview={overview} />
                <PeriodCard
                  overview={overview}
                  period={period}
                  isLatest={periodOffset === 0}
                  onMove={step => setPeriodOffset(periodOffset + step)}
                />
              </>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
