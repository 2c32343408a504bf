import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '@providers/ThemeProvider';
import {FooterHeightContext} from './ScreenFooter';
import {RevealContext, useReveal} from './useReveal';

// Room under the caret for the rest of the field and its error message.
const CARET_CLEARANCE = 56;

/** A screen's scrolling content, with the standard padding and gaps unless `style` replaces them. */
export function ScrollBody({refreshControl, style, children}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const footerHeight = useContext(FooterHeightContext);
  const {scrollRef, contentRef, revealView} = useReveal();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + CARET_CLEARANCE}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      <View
        ref={contentRef}
        collapsable={false}
        style={style ?? [styles.content, {marginBottom: insets.bottom}]}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({
    container: {flexGrow: 1},
    content: {flexGrow: 1, gap: spacing.md, padding: spacing.lg},
  });
