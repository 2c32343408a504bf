import {useTranslation} from 'react-i18next';
import {AppText} from '@components/text/AppText';
import {getFirstRetainedDate} from '@domain/retention';
import {useFormat} from '@hooks/useFormat';
import {useToday} from '@hooks/useNow';
import {useHasArchivedChecksQuery} from '@redux/machines/queries';

/** Ends a list of runs that may lack old machine checks. */
export function ArchivedChecksNote({machineId}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const today = useToday();
  const {data: hasArchivedChecks} = useHasArchivedChecksQuery({
    today,
    machineId,
  });
  return hasArchivedChecks ? (
    <AppText variant="caption" color="muted" align="center">
      {t('checklists.archivedChecks', {
        date: formatDate(getFirstRetainedDate(today), 'full'),
      })}
    </AppText>
  ) : null;
}
