import {createContext, useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '@providers/ThemeProvider';

// The footer's height plus room for an error message under the focused field.
const KEYBOARD_CLEARANCE = 130;
const REVEAL_MARGIN = 16;

/** Provides a function that scrolls to a view. Of the views passed in one frame, the topmost wins. */
export const RevealContext = createContext(() => {});

/** A screen's scrolling content, with the standard padding and gaps unless `style` replaces them. */
export function ScrollBody({refreshControl, style, children}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const pendingOffsetsRef = useRef([]);

  const revealView = useCallback(
    view => {
      const scrollToTopmost = async () => {
        const offsets = await Promise.all(pendingOffsetsRef.current.splice(0));
        const y = Math.min(...offsets) - REVEAL_MARGIN;
        scrollRef.current?.scrollTo({y, animated: !isMotionReduced});
      };
      // Measurements that start in one frame can finish in different ones.
      const pendingOffset = new Promise(resolve =>
        view.measureLayout(contentRef.current, (_x, y) => resolve(y)),
      );
      if (pendingOffsetsRef.current.push(pendingOffset) === 1) {
        requestAnimationFrame(scrollToTopmost);
      }
    },
    [isMotionReduced],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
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
