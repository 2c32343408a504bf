import {useTranslation} from 'react-i18next';
import {Card} from '@components/cards/Card';
import {ListRow} from '@components/cards/ListRow';
import {Banner} from '@components/feedback/Banner';
import {Row} from '@components/layout/Stack';
import {Figure} from '@components/text/Figure';
import {
  ANSWER_TONES,
  ANSWER_VALUES,
  countAnswersWithValue,
} from '@domain/checklists/answers';
import {getCheckSubject, getRunResult} from '@domain/checklists/run';
import {getProjectLabel} from '@domain/projects';
import {joinTexts} from '@domain/text';
import {useRecord} from '@redux/records';
import {CRITICAL_ICON} from '../appearances';
import {ChecklistIcon} from '../ChecklistIcon';
import {RunResultBadge} from '../RunResultBadge';
import {useRunTarget} from '../useRunTarget';
import {SignatureCard} from './SignatureCard';

export function RunSummary({run}) {
  const {t} = useTranslation();
  const target = useRunTarget(run);
  const project = useRecord('project', run.projectId);
  const machineDetails = [
    run.hoursMeter && t('checklists.hours', {hours: run.hoursMeter}),
    getProjectLabel(project),
  ];
  return (
    <>
      {getRunResult(run) === 'critical' && (
        <Banner
          tone="danger"
          icon={CRITICAL_ICON}
          message={t(`checklists.criticalFound.${getCheckSubject(run)}`)}
        />
      )}
      <Card>
        <ListRow
          isFlush
          leading={<ChecklistIcon kind={run.kind} name={run.templateName} />}
          title={target || t('common.noProject')}
          subtitle={
            run.machineId ? joinTexts(machineDetails) : project?.address
          }
          badges={run.status === 'draft' && <RunResultBadge run={run} />}
        />
        <Row wraps>
          {ANSWER_VALUES.map(value => {
            const answerCount = countAnswersWithValue(run.answers, value);
            return (
              <Figure
                key={value}
                label={t(`checklists.values.${value}`)}
                value={answerCount}
                color={answerCount > 0 ? ANSWER_TONES[value] : 'muted'}
              />
            );
          })}
        </Row>
      </Card>
      {run.status === 'submitted' && <SignatureCard run={run} />}
    </>
  );
}
