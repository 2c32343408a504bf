import {useTranslation} from 'react-i18next';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {countAnswersWithValue} from '@domain/checklists/answers';
import {getRunResult} from '@domain/checklists/run';
import {CRITICAL_ICON} from './appearances';

const APPEARANCES = {
  draft: {tone: 'neutral', icon: 'pencil-outline'},
  passed: {tone: 'success', icon: 'check'},
  failed: {tone: 'danger', icon: 'close'},
  critical: {tone: 'danger', icon: CRITICAL_ICON},
};

export function RunResultBadge({run}) {
  const {t} = useTranslation();
  const result = run.status === 'draft' ? 'draft' : getRunResult(run);
  return (
    <StatusBadge
      {...APPEARANCES[result]}
      label={t(`checklists.results.${result}`, {
        number: countAnswersWithValue(run.answers, 'notOk'),
      })}
    />
  );
}
