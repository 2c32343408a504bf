import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Card} from '../cards/Card';
import {Row, Stack} from '../layout/Stack';

const LINE_WIDTHS = ['70%', '55%', '80%'];

/** Stands in for a list while it loads. */
export function Skeleton() {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.container}>
      {LINE_WIDTHS.map(width => (
        <Card key={width}>
          <Row gap="md">
            <View style={styles.circle} />
            <View style={[styles.line, {width}]} />
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const createStyles = ({colors, radii, sizes, spacing}) =>
  StyleSheet.create({
    container: {padding: spacing.lg},
    circle: {
      backgroundColor: colors.neutralTint,
      borderRadius: radii.round,
      height: sizes.accent,
      width: sizes.accent,
    },
    line: {
      backgroundColor: colors.neutralTint,
      borderRadius: radii.badge,
      flexShrink: 1,
      height: 14,
    },
  });
