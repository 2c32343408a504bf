import {useNavigation} from '@react-navigation/native';
import {ListRow} from '@components/cards/ListRow';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {getOsloTime} from '@domain/calendar';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useRecord} from '@redux/records';
import {ChecklistIcon} from './ChecklistIcon';
import {CHECKLIST_ROUTES} from './routes';
import {RunResultBadge} from './RunResultBadge';
import {useRunTarget} from './useRunTarget';
import {useStarterText} from './useStarterText';

/** `isDateHidden` and `isTargetHidden` omit the date, and the machine or project, where the screen shows them. */
export function ChecklistRunRow({
  run,
  isDateHidden,
  isTargetHidden,
  ...rowProps
}) {
  const navigation = useNavigation();
  const {formatRelativeDateTime} = useFormat();
  const translateText = useStarterText();
  const author = useRecord('user', run.userId);
  const target = useRunTarget(run);
  const formatTime = isDateHidden ? getOsloTime : formatRelativeDateTime;
  const byline = joinTexts([
    author?.name,
    run.submittedAt && formatTime(run.submittedAt),
  ]);
  return (
    <ListRow
      leading={<ChecklistIcon kind={run.kind} name={run.templateName} />}
      title={translateText(run.templateName)}
      subtitle={target && !isTargetHidden ? `${target}\n${byline}` : byline}
      badges={
        <>
          <RunResultBadge run={run} />
          <SyncStateBadge record={run} />
        </>
      }
      onPress={() => navigation.navigate(CHECKLIST_ROUTES.run, {runId: run.id})}
      {...rowProps}
    />
  );
}
