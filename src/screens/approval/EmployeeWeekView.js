import {useTranslation} from 'react-i18next';
import {Button} from '@components/buttons/Button';
import {ReviewButtons} from '@components/buttons/ReviewButtons';
import {ScreenFooter} from '@components/layout/ScreenFooter';
import {getIsoWeek} from '@domain/calendar';
import {canReviewRecord} from '@domain/review';
import {hasRole} from '@domain/roles';
import {canSubmitEntry} from '@domain/time/weekStatus';
import {useCurrentUser} from '@hooks/useCurrentUser';
import {useReview} from '@screens/review/useReview';
import {SubmitWeekButton} from '@screens/time/SubmitWeekButton';
import {useTimesheet} from '@screens/time/useTimesheet';
import {WeekView} from '@screens/time/WeekView';

/** The next step for a week: review it, or as an administrator submit it or send it back after approval. */
function WeekActions({timesheet, onApprove, onReject}) {
  const {t} = useTranslation();
  const reviewer = useCurrentUser();
  const isAdmin = hasRole(reviewer, 'admin');
  const {user, period, entries} = timesheet;
  const textValues = {
    name: user.name,
    number: getIsoWeek(period.firstDate).number,
  };
  const submitted = entries.filter(entry => canReviewRecord(entry, reviewer));
  const approved = entries.filter(entry => entry.status === 'approved');

  if (submitted.length > 0) {
    return (
      <ScreenFooter>
        <ReviewButtons
          onReject={() => onReject(submitted, textValues)}
          onApprove={() => onApprove(submitted, textValues)}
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
        onPress={() => onReject(approved, textValues)}
      />
    </ScreenFooter>
  ) : null;
}

/** Other props go to `WeekView`. */
export function EmployeeWeekView({userId, week, ...viewProps}) {
  const query = useTimesheet(userId, week);
  const {sheet, saveApproval, openRejection} = useReview('timeEntry');
  return (
    <>
      <WeekView isDetailed query={query} week={week} {...viewProps} />
      {query.data && (
        <WeekActions
          timesheet={query.data}
          onApprove={saveApproval}
          onReject={openRejection}
        />
      )}
      {sheet}
    </>
  );
}
