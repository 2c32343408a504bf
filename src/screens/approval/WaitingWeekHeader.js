import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {joinTexts} from '@domain/text';
import {useConfirmation} from '@providers/ConfirmationProvider';
import {useTheme} from '@providers/ThemeProvider';
import {useToast} from '@providers/ToastProvider';
import {planBulkApproval} from '@redux/approval/bulkApproval';
import {approveRecords} from '@redux/review';

export function WaitingWeekHeader({week, waitingCount}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const {isTextLarge} = useTheme();
  const {number} = week;

  const approveUnflagged = async () => {
    const plan = await dispatch(planBulkApproval(week));
    const {entries, unflaggedCount: count, flaggedCount} = plan;
    if (count === 0) {
      showToast(t('approval.allFlagged'), 'info');
      return;
    }
    const sentences = [
      t('approval.bulkMessage'),
      flaggedCount > 0 && t('approval.bulkFlagged', {count: flaggedCount}),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('approval.bulkTitle', {number, count}),
      message: joinTexts(sentences, ' '),
      confirmLabel: t('approval.approveAll'),
    });
    if (isConfirmed) {
      await dispatch(approveRecords('timeEntry', entries));
      showToast(t('approval.bulkApproved', {number, count}));
    }
  };
  return (
    <Row wraps={isTextLarge}>
      <Stack gap="none" style={styles.titles}>
        <AppText role="heading" variant="heading">
          {t('time.week', {number})}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('approval.waitingCount', {count: waitingCount})}
        </AppText>
      </Stack>
      {waitingCount > 1 && (
        <Button
          variant="text"
          label={t('approval.approveUnflagged')}
          onPress={approveUnflagged}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: {flexGrow: 1},
  action: {flexShrink: 1, paddingHorizontal: 0},
});
