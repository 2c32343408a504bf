import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '@components/buttons/Button';
import {Card} from '@components/cards/Card';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {Row, SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useStyles} from '@providers/ThemeProvider';
import {dismissNotice, restoreLosingVersion} from '@redux/outbox';
import {PRESENTERS} from './presenters';
import {RecordSummaryRow} from './RecordSummaryRow';

function RecordLines({entity, record}) {
  const {useDescription} = PRESENTERS[entity];
  const {title, subtitle, details = []} = useDescription(record);
  return (
    <AppText variant="caption" selectable>
      {joinTexts([title, subtitle, ...details], '\n')}
    </AppText>
  );
}

function Version({label, entity, record, isKept}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Stack gap="xs" style={styles.version}>
      <SplitRow>
        <AppText variant="label">{label}</AppText>
        {isKept && (
          <StatusBadge tone="success" icon="check" label={t('sync.kept')} />
        )}
      </SplitRow>
      {record ? (
        <RecordLines entity={entity} record={record} />
      ) : (
        <AppText variant="caption">{t('sync.deleted')}</AppText>
      )}
    </Stack>
  );
}

/** @param {{notice: import('@storage/notices').Notice}} props */
export function NoticeCard({notice}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatError} = useFormat();
  const {entity, kind, ownRecord, otherRecord, isOwnDelete, error} = notice;
  const isConflict = kind === 'superseded' || kind === 'replaced';
  return (
    <Card>
      <RecordSummaryRow isFlush entity={entity} record={ownRecord} />
      <AppText variant="captionStrong" color="warning">
        {t(`sync.notices.${kind}`)} {error && formatError(error)}
      </AppText>
      {kind !== 'reviewRefused' && (
        <>
          <Version
            label={t('sync.ownVersion')}
            entity={entity}
            record={isOwnDelete ? null : ownRecord}
            isKept={kind === 'replaced'}
          />
          <Version
            label={t('sync.otherVersion')}
            entity={entity}
            record={otherRecord}
            isKept={kind !== 'replaced'}
          />
        </>
      )}
      <Row wraps>
        {isConflict && (
          <Button
            isCompact
            isFlexible
            variant="secondary"
            label={t(kind === 'superseded' ? 'sync.useOwn' : 'sync.useOther')}
            onPress={() => dispatch(restoreLosingVersion(notice))}
          />
        )}
        <Button
          isCompact
          isFlexible
          label={t('common.ok')}
          onPress={() => dispatch(dismissNotice(notice))}
        />
      </Row>
    </Card>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    version: {
      backgroundColor: colors.input,
      borderRadius: radii.input,
      padding: spacing.md,
    },
  });
