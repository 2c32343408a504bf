import {StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {HeroCard} from './HeroCard';
import {Row, Stack} from '../layout/Stack';
import {AppText} from '../text/AppText';

/**
 * A period's main figure over the smaller ones that it consists of.
 *
 * @param {{label: string, value: string, parts: {label: string, value: string}[]}} props
 */
export function TotalCard({label, value, parts}) {
  const styles = useStyles(createStyles);
  return (
    <HeroCard>
      <AppText variant="strong" color="onPrimary">
        {label}
      </AppText>
      <AppText variant="display" color="onPrimary" maxFontSizeMultiplier={1}>
        {value}
      </AppText>
      <Row wraps gap="md" style={styles.parts}>
        {parts.map(part => (
          <Stack key={part.label} accessible gap="none" style={styles.part}>
            <AppText variant="caption" color="onPrimary">
              {part.label}
            </AppText>
            <AppText variant="heading" color="onPrimary">
              {part.value}
            </AppText>
          </Stack>
        ))}
      </Row>
    </HeroCard>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    parts: {
      backgroundColor: colors.heroOverlay,
      borderRadius: radii.input,
      marginTop: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
    part: {flexGrow: 1, maxWidth: '100%'},
  });
