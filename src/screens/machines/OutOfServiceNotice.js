import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {useHasRole} from '@hooks/useCurrentUser';
import {useStyles} from '@providers/ThemeProvider';
import {useRecordsQuery} from '@redux/records';
import {CHECKLIST_ROUTES} from '@screens/checklists/routes';
import {CriticalFailures} from './CriticalFailures';
import {ReleaseSheet} from './ReleaseSheet';

function FailureCard({failedRunIds, onRelease}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isSupervisor = useHasRole('supervisor');
  const {data: runs} = useRecordsQuery({
    entity: 'checklistRun',
    id: failedRunIds,
  });
  return (
    <Stack style={styles.card}>
      <Row accessible gap="md">
        <Icon name="alert-octagon" size={44} color="onPrimary" />
        <Stack isFlexible gap="none">
          <AppText variant="title" color="onPrimary">
            {t('machines.outOfService')}
          </AppText>
          <AppText variant="captionStrong" color="onPrimary">
            {t('machines.outOfServiceHint')}
          </AppText>
        </Stack>
      </Row>
      {runs?.map(run => (
        <Card
          key={run.id}
          onPress={() =>
            navigation.navigate(CHECKLIST_ROUTES.run, {runId: run.id})
          }>
          <Row>
            <Stack isFlexible>
              <CriticalFailures run={run} />
            </Stack>
            <Icon name="chevron-right" color="muted" />
          </Row>
        </Card>
      ))}
      {isSupervisor && runs && (
        <Button
          variant="hero"
          icon="lock-open-check-outline"
          label={t('machines.release.action')}
          onPress={() => onRelease(runs)}
        />
      )}
    </Stack>
  );
}

/** Shows why the machine is out of service, if it is, and lets a supervisor release it. */
export function OutOfServiceNotice({machine, failedRunIds}) {
  // The release covers the checks shown at the tap, and not one that arrives while the sheet is open.
  const [reviewedRuns, setReviewedRuns] = useState(null);
  return (
    <>
      {failedRunIds.length > 0 && (
        <FailureCard failedRunIds={failedRunIds} onRelease={setReviewedRuns} />
      )}
      {reviewedRuns && (
        <ReleaseSheet
          machine={machine}
          runs={reviewedRuns}
          onClosed={() => setReviewedRuns(null)}
        />
      )}
    </>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.destructive,
      borderRadius: radii.card,
      padding: spacing.md,
    },
  });
