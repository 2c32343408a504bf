import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef, useState} from 'react';
import {Keyboard, Platform, StyleSheet} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useTheme} from '@providers/ThemeProvider';
import {ToastOutlet} from '@providers/ToastProvider';

const TRANSITION_MS = 180;

// onModalHide runs before iOS has dismissed the view controller, when presenting another still
// fails. onDismiss runs after that, but only on iOS.
const DISMISSAL_PROP = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** Like `useIsFocused`, but true outside a navigator. */
function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const [isFocused, setIsFocused] = useState(navigation?.isFocused() ?? true);
  useEffect(
    () => navigation?.addListener('focus', () => setIsFocused(true)),
    [navigation],
  );
  useEffect(
    () => navigation?.addListener('blur', () => setIsFocused(false)),
    [navigation],
  );
  return isFocused;
}

/** Calls `callback` each time that `condition` changes to true. */
function useRisingEdge(condition, callback) {
  const previousConditionRef = useRef(condition);
  useEffect(() => {
    const hasRisen = condition && !previousConditionRef.current;
    previousConditionRef.current = condition;
    if (hasRisen) {
      callback?.();
    }
  }, [callback, condition]);
}

/**
 * The native modal of a `BottomSheet`. It is withdrawn while another screen is on top of its own,
 * such as one that a notification opened, since it would cover that screen too.
 */
export function SheetModal({isVisible, label, onClose, onHidden, children}) {
  const {colors} = useTheme();
  const {width, height} = useSafeAreaFrame();
  const isScreenFocused = useIsScreenFocused();
  const transitionMs = useReducedMotion() ? 1 : TRANSITION_MS;
  const [isPresented, setIsPresented] = useState(false);
  useRisingEdge(!isVisible && !isPresented, onHidden);

  const startPresentation = () => {
    if (KeyboardController.isVisible()) {
      Keyboard.dismiss();
    }
    setIsPresented(true);
  };
  const closeKeyboardOrSheet = () => {
    if (KeyboardController.isVisible()) {
      KeyboardController.dismiss();
    } else if (isVisible) {
      onClose();
    }
  };
  return (
    <Modal
      isVisible={isVisible && isScreenFocused}
      aria-label={label}
      onBackButtonPress={() => isVisible && onClose()}
      onBackdropPress={closeKeyboardOrSheet}
      onModalWillShow={startPresentation}
      onModalWillHide={() => Keyboard.dismiss()}
      {...{[DISMISSAL_PROP]: () => setIsPresented(false)}}
      animationInTiming={transitionMs}
      animationOutTiming={transitionMs}
      backdropTransitionInTiming={transitionMs}
      backdropTransitionOutTiming={1}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      // The default, the height of the window, can exclude Android's system bars.
      deviceHeight={height}
      deviceWidth={width}
      statusBarTranslucent
      navigationBarTranslucent
      style={styles.modal}>
      {children}
      {isVisible && <ToastOutlet />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {justifyContent: 'flex-end', margin: 0},
});
