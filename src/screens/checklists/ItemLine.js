import {StyleSheet} from 'react-native';
import {Row, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {useStarterText} from './useStarterText';

/** The whole numbered text of an item. The badges in `children` are at its end, or under it on a narrow screen. */
export function ItemLine({number, text, style, children}) {
  const {isNarrow} = useTheme();
  const translateText = useStarterText();
  return (
    <Row accessible style={[styles.line, style]}>
      <AppText variant="strong" color="muted" style={styles.number}>
        {number}.
      </AppText>
      <Stack isFlexible gap="xs">
        <AppText>{translateText(text)}</AppText>
        {isNarrow && (
          <Row wraps gap="xs">
            {children}
          </Row>
        )}
      </Stack>
      {!isNarrow && (
        <Stack gap="xs" style={styles.badges}>
          {children}
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  number: {flexShrink: 0, minWidth: 24},
  badges: {alignItems: 'flex-end'},
});
