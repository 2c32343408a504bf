import {useTranslation} from 'react-i18next';
import {ShareReportButton} from '@components/buttons/ShareReportButton';
import {RecordBoundary} from '@components/feedback/QueryBoundary';
import {Screen} from '@components/layout/Screen';
import {VirtualList} from '@components/lists/VirtualList';
import {isFailed} from '@domain/checklists/answers';
import {useRecordsQuery} from '@redux/records';
import {buildChecklistRunReport} from '@reports/checklists/runReport';
import {useStarterText} from '../useStarterText';
import {AnswerRow} from './AnswerRow';
import {FailedAnswerCard} from './FailedAnswerCard';
import {RunSummary} from './RunSummary';

function RunView({run}) {
  const {t} = useTranslation();
  const translateText = useStarterText();
  const {data: deviations} = useRecordsQuery({
    entity: 'deviation',
    sourceId: run.id,
  });
  const rows = run.answers.map((answer, index) => ({
    ...answer,
    id: answer.itemId,
    number: index + 1,
  }));
  const failedRows = rows.filter(isFailed);
  const otherRowsTitle = t(
    failedRows.length > 0 ? 'checklists.otherItems' : 'checklists.items',
  );
  return (
    <Screen
      title={translateText(run.templateName)}
      footer={
        run.status === 'submitted' && (
          <ShareReportButton
            variant="primary"
            buildReport={context => buildChecklistRunReport(context, run)}
          />
        )
      }>
      <VirtualList
        header={<RunSummary run={run} />}
        items={[...failedRows, ...rows.filter(row => !isFailed(row))]}
        isGrouped={row => !isFailed(row)}
        getSectionTitle={row =>
          isFailed(row) ? t('checklists.failedItems') : otherRowsTitle
        }
        renderItem={row =>
          isFailed(row) ? (
            <FailedAnswerCard run={run} answer={row} deviations={deviations} />
          ) : (
            <AnswerRow answer={row} />
          )
        }
      />
    </Screen>
  );
}

export function RunScreen({route}) {
  const {t} = useTranslation();
  return (
    <RecordBoundary
      entity="checklistRun"
      id={route.params.runId}
      title={t('checklists.kinds.checklist')}>
      {run => <RunView run={run} />}
    </RecordBoundary>
  );
}
