import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {Card} from '@components/cards/Card';
import {Banner} from '@components/feedback/Banner';
import {QueryBoundary} from '@components/feedback/QueryBoundary';
import {Select} from '@components/inputs/Select';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {Stack} from '@components/layout/Stack';
import {VirtualList} from '@components/lists/VirtualList';
import {getRecentPeriod} from '@domain/inspection/period';
import {getProjectLabel} from '@domain/projects';
import {useToday} from '@hooks/useNow';
import {useServices} from '@providers/ServicesProvider';
import {buildInspectionReport} from '@reports/inspection/inspectionReport';
import {ChapterRow} from './ChapterRow';
import {DeficiencyRow} from './DeficiencyRow';
import {PeriodSelector} from './PeriodSelector';
import {useInspectionSummary} from './useInspectionSummary';

function listItems({deficiencies, chapters}) {
  return [
    ...deficiencies.map(deficiency => ({id: deficiency.id, deficiency})),
    ...chapters.map(chapter => ({id: chapter.name, chapter})),
  ];
}

function renderItem({deficiency, chapter}) {
  return deficiency ? (
    <DeficiencyRow deficiency={deficiency} />
  ) : (
    <ChapterRow chapter={chapter} />
  );
}

export function InspectionView({projects, initialProjectId}) {
  const {t} = useTranslation();
  const {clock} = useServices();
  const today = useToday();
  const [projectId, setProjectId] = useState(initialProjectId);
  const [period, setPeriod] = useState(() => getRecentPeriod(today));
  const query = useInspectionSummary(projectId, period);
  const summary = query.data;
  return (
    <>
      <Stack isFlexible>
        <VirtualList
          isGrouped
          items={summary ? listItems(summary) : []}
          renderItem={renderItem}
          getSectionTitle={item =>
            item.deficiency
              ? `${t('inspection.deficiencies')} · ${summary.deficiencies.length}`
              : t('inspection.contents')
          }
          header={
            <>
              <Card>
                <Select
                  label={t('common.project')}
                  options={projects.map(project => ({
                    value: project.id,
                    label: getProjectLabel(project),
                    description: t(`projects.statuses.${project.status}`),
                  }))}
                  value={projectId}
                  onChange={setProjectId}
                  searchPlaceholder={t('common.searchProjects')}
                />
                <PeriodSelector period={period} onChange={setPeriod} />
              </Card>
              {summary?.deficiencies.length === 0 && (
                <Banner
                  tone="success"
                  message={t('inspection.noDeficiencies')}
                />
              )}
            </>
          }
          empty={<QueryBoundary query={query}>{() => null}</QueryBoundary>}
        />
      </Stack>
      <ScreenFooter>
        <ShareReportButton
          variant="primary"
          disabled={!summary}
          buildReport={context =>
            buildInspectionReport(context, {
              projectId,
              ...period,
              now: clock.now(),
            })
          }
        />
      </ScreenFooter>
    </>
  );
}
