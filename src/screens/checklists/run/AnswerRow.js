import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {StatusBadge} from '@components/feedback/StatusBadge';
import {Stack} from '@components/layout/Stack';
import {PhotoGrid} from '@components/media/PhotoGrid';
import {AppText} from '@components/text/AppText';
import {ANSWER_TONES, isCriticalFailure} from '@domain/checklists/answers';
import {useStyles} from '@providers/ThemeProvider';
import {ANSWER_ICONS} from '../appearances';
import {CriticalBadge} from '../CriticalBadge';
import {ItemLine} from '../ItemLine';

/** `answer` also has the item's `number`. `isFlush` removes the padding, inside a `Card`. */
export function AnswerRow({answer, isFlush}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {number, text, value, comment, photoKeys} = answer;
  return (
    <Stack gap="sm" style={!isFlush && styles.row}>
      <ItemLine number={number} text={text}>
        {value && (
          <StatusBadge
            tone={ANSWER_TONES[value]}
            icon={ANSWER_ICONS[value]}
            label={t(`checklists.values.${value}`)}
          />
        )}
        {isCriticalFailure(answer) && <CriticalBadge />}
      </ItemLine>
      {comment ? (
        <AppText selectable style={styles.comment}>
          {comment}
        </AppText>
      ) : null}
      {photoKeys.length > 0 && <PhotoGrid photoKeys={photoKeys} />}
    </Stack>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    row: {paddingVertical: spacing.md},
    comment: {
      backgroundColor: colors.input,
      borderRadius: radii.input,
      overflow: 'hidden',
      padding: spacing.md,
    },
  });
