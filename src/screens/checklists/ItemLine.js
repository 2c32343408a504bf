import {StyleSheet} from 'react-native';
import {Row, SplitRow, Stack} from '@components/layout/Stack';
import {AppText} from '@components/text/AppText';
import {useStarterText} from './useStarterText';

/** The whole numbered text of an item, with the badges in `children` at its end. */
export function ItemLine({number, text, style, children}) {
  const translateText = useStarterText();
  return (
    <Row accessible style={[styles.line, style]}>
      <AppText variant="strong" color="muted" style={styles.number}>
        {number}.
      </AppText>
      <SplitRow isFlexible style={styles.line}>
        <AppText>{translateText(text)}</AppText>
        <Stack gap="xs" style={styles.badges}>
          {children}
        </Stack>
      </SplitRow>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {alignItems: 'flex-start'},
  number: {flexShrink: 0, minWidth: 24},
  badges: {alignItems: 'flex-end'},
});
