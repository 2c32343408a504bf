import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar} from '@components/cards/AccentIcon';
import {ProgressBar} from '@components/feedback/ProgressBar';
import {Row, SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useRecord} from '@redux/records';
import {formatDuration} from '@translations/formatters';

/** @param {{share: {entity: 'job' | 'user', recordId: string, workedMin: number, fraction: number}}} props */
export function HoursShareRow({
  share: {entity, recordId, workedMin, fraction},
}) {
  const {t} = useTranslation();
  const record = useRecord(entity, recordId);
  const name = recordId ? (record?.name ?? record?.title) : t('time.noJob');
  return (
    <Row gap="md" style={styles.row}>
      {entity === 'user' && <Avatar name={name} />}
      <Stack gap="xs" isFlexible>
        <SplitRow accessible>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="heading">{formatDuration(workedMin)}</AppText>
        </SplitRow>
        <ProgressBar fraction={fraction} label={t('projects.shareOfHours')} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: 12}});
