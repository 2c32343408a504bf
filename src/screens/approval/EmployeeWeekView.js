import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ReviewButtons} from '@components/buttons/ReviewButtons';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {getIsoWeek} from '@domain/calendar';
import {canReviewRecord} from '@domain/review';
import {hasRole} from '@domain/roles';
import {canSubmitEntry} from '@domain/time/weekStatus';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {SubmitWeekButton} from '@screens/time/SubmitWeekButton';
import {useTimesheet} from '@screens/time/useTimesheet';
import {WeekView} from '@screens/time/WeekView';
import {useWeekReview} from './useWeekReview';

/** The next step for a week: review it, or as an administrator submit it or send it back after approval. */
function WeekActions({timesheet, onApprove, onReject}) {
  const {t} = useTranslation();
  const reviewer = useCurrentUser();
  const isAdmin = hasRole(reviewer, 'admin');
  const {user, period, entries} = timesheet;
  const week = getIsoWeek(period.firstDate);
  const submitted = entries.filter(entry => canReviewRecord(entry, reviewer));
  const approved = entries.filter(entry => entry.status === 'approved');

  if (submitted.length > 0) {
    return (
      <ScreenFooter>
        <ReviewButtons
          onReject={() => onReject({user, week, entries: submitted})}
          onApprove={() => onApprove({user, week, entries: submitted})}
        />
      </ScreenFooter>
    );
  }
  if (isAdmin && entries.some(canSubmitEntry)) {
    return (
      <ScreenFooter>
        <SubmitWeekButton timesheet={timesheet} />
      </ScreenFooter>
    );
  }
  return isAdmin && approved.length > 0 ? (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="lock-open-variant-outline"
        label={t('approval.reopen')}
        onPress={() => onReject({user, week, entries: approved})}
      />
    </ScreenFooter>
  ) : null;
}

/** Other props go to `WeekView`. */
export function EmployeeWeekView({userId, week, ...viewProps}) {
  const query = useTimesheet(userId, week);
  const {sheet, approveWeek, openRejection} = useWeekReview();
  return (
    <>
      <WeekView isDetailed query={query} week={week} {...viewProps} />
      {query.data && (
        <WeekActions
          timesheet={query.data}
          onApprove={approveWeek}
          onReject={openRejection}
        />
      )}
      {sheet}
    </>
  );
}
