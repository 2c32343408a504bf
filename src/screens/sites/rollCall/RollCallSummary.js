import {useTranslation} from 'react-i18next';
import {AccentIcon} from '@components/cards/AccentIcon';
import {Card} from '@components/cards/Card';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {describeOutcome, listAccountedPeople} from '@domain/sites/rollCall';

/** How many are missing and how many are accounted for, above any `children`. */
export function RollCallSummary({rollCall, children}) {
  const {t} = useTranslation();
  const {tone, icon, label} = describeOutcome(t, rollCall);
  const total = rollCall.people.length;
  const accounted = listAccountedPeople(rollCall).length;
  const progressText = t('sites.rollCall.progress', {accounted, total});
  return (
    <Card>
      <Row gap="md">
        <AccentIcon
          icon={icon}
          accent={tone === 'danger' ? 'deviations' : 'checklists'}
        />
        <Stack isFlexible gap="none">
          <AppText
            accessibilityLiveRegion="polite"
            variant="figure"
            color={tone}>
            {label}
          </AppText>
          <AppText variant="caption" color="muted">
            {progressText}
          </AppText>
        </Stack>
      </Row>
      <ProgressBar
        fraction={accounted / Math.max(total, 1)}
        label={progressText}
      />
      {children}
    </Card>
  );
}
