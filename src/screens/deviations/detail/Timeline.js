import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/cards/Card';
import {SyncStateBadge} from '@components/feedback/SyncStateBadge';
import {SectionHeader} from '@components/layout/SectionHeader';
import {Row, Stack} from '@components/layout/Stack';
import {PhotoGrid} from '@components/media/PhotoGrid';
import {AppText} from '@components/text/AppText';
import {Icon} from '@components/text/Icon';
import {listTimelineEntries} from '@domain/deviations/descriptions';
import {STATUS_TONES} from '@domain/deviations/deviation';
import {joinTexts} from '@domain/text';
import {useFormat} from '@hooks/useFormat';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {STATUS_ICONS} from '../appearances';
import {DEVIATION_ROUTES} from '../routes';

const MARKER_SIZE = 32;

const ACTION_ICONS = {
  ...STATUS_ICONS,
  reported: 'flag-outline',
  comment: 'comment-text-outline',
  assigned: 'account-arrow-right-outline',
  unassigned: 'account-remove-outline',
  correctiveAction: 'shield-edit-outline',
  correctiveActionRemoved: 'shield-remove-outline',
};

/** @param {{entry: import('@domain/deviations/descriptions').TimelineEntry, isLast: boolean}} props */
function TimelineItem({entry, isLast}) {
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  const {formatRelativeDateTime} = useFormat();
  const tone = STATUS_TONES[entry.action] ?? 'neutral';
  return (
    <View role="listitem" style={styles.item}>
      <View style={styles.axis}>
        <View style={[styles.marker, {backgroundColor: colors[`${tone}Tint`]}]}>
          <Icon
            name={
              entry.isConfidential ? 'lock-outline' : ACTION_ICONS[entry.action]
            }
            size={18}
            color={tone}
          />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <Stack isFlexible gap="sm" style={!isLast && styles.spaced}>
        <View accessible>
          <AppText variant="option">{entry.title}</AppText>
          <AppText variant="caption" color="muted">
            {joinTexts([
              entry.userName,
              formatRelativeDateTime(entry.createdAt),
            ])}
          </AppText>
        </View>
        {entry.text ? (
          <View style={styles.text}>
            <AppText selectable>{entry.text}</AppText>
          </View>
        ) : null}
        {entry.photoKeys?.length > 0 && (
          <PhotoGrid photoKeys={entry.photoKeys} />
        )}
        {entry.syncState && entry.syncState !== 'synced' && (
          <Row>
            <SyncStateBadge record={entry} />
          </Row>
        )}
      </Stack>
    </View>
  );
}

/** @param {{details: import('@domain/deviations/descriptions').DeviationDetails}} props */
export function Timeline({details}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const entries = listTimelineEntries(t, details);
  const {id: deviationId, syncState} = details.deviation;
  return (
    <>
      <SectionHeader
        title={t('deviations.timeline')}
        actionLabel={t('deviations.addComment')}
        onAction={() =>
          navigation.navigate(DEVIATION_ROUTES.comment, {deviationId})
        }
      />
      <Card>
        <View role="list">
          {entries.map(entry => (
            <TimelineItem
              key={entry.id}
              entry={entry}
              isLast={entry === entries.at(-1)}
            />
          ))}
        </View>
        {syncState === 'pending' && (
          <AppText variant="caption" color="muted">
            {t('deviations.timelinePending')}
          </AppText>
        )}
      </Card>
    </>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    item: {flexDirection: 'row', gap: spacing.md},
    axis: {alignItems: 'center'},
    marker: {
      alignItems: 'center',
      borderRadius: radii.round,
      height: MARKER_SIZE,
      justifyContent: 'center',
      marginVertical: spacing.xs,
      width: MARKER_SIZE,
    },
    connector: {backgroundColor: colors.border, flex: 1, width: 2},
    spaced: {paddingBottom: spacing.lg},
    text: {
      backgroundColor: colors.input,
      borderRadius: radii.input,
      padding: spacing.md,
    },
  });
