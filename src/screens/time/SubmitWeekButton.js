import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {getIsoWeek} from '@domain/calendar';
import {isRecordLocked} from '@domain/review';
import {joinTexts} from '@domain/text';
import {getDurationMinutes} from '@domain/time/entries';
import {canSubmitEntry} from '@domain/time/weekStatus';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useToast} from '@providers/ToastProvider';
import {submitRecords} from '@redux/review';
import {formatDuration} from '@translations/formatters';
import {sumBy} from '@utils/collections';

/** Asks, then submits the drafts of a week's timesheet. Other props go to `Button`. */
export function SubmitWeekButton({timesheet, ...buttonProps}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const submitWeek = async () => {
    const {number} = getIsoWeek(timesheet.period.firstDate);
    const drafts = timesheet.entries.filter(canSubmitEntry);
    const hasOmissions = timesheet.entries.some(
      entry => !canSubmitEntry(entry) && !isRecordLocked(entry),
    );
    const sentences = [
      t('time.submitMessage', {
        duration: formatDuration(sumBy(drafts, getDurationMinutes)),
      }),
      hasOmissions && t('time.submitOmissions'),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('time.submitTitle', {number}),
      message: joinTexts(sentences, '\n\n'),
      confirmLabel: t('time.submitConfirm'),
    });
    if (isConfirmed) {
      await dispatch(submitRecords('timeEntry', drafts));
      showToast(t('time.submitted', {number}));
    }
  };
  return (
    <Button
      icon="send-outline"
      label={t('time.submitWeek')}
      onPress={submitWeek}
      {...buttonProps}
    />
  );
}
