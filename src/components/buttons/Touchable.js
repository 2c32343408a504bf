import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, StyleSheet} from 'react-native';
import {useToast} from '@providers/ToastProvider';
import {translateError} from '@translations/formatters';

/**
 * The base of everything that can be tapped. While an asynchronous `onPress` runs, further taps
 * are ignored, and if it fails the error is shown as a toast. `children` may be a function of
 * `{isBusy}`.
 */
export function Touchable({
  onPress,
  role = 'button',
  style,
  children,
  ...props
}) {
  const {i18n} = useTranslation();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  const handlePress = async () => {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    try {
      const result = onPress();
      setIsBusy(result instanceof Promise);
      await result;
    } catch (error) {
      showToast(translateError(i18n, error), 'danger');
    } finally {
      isBusyRef.current = false;
      setIsBusy(false);
    }
  };

  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-busy={isBusy}
      onPress={handlePress}
      style={({pressed}) => [
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
      {...props}>
      {typeof children === 'function' ? children({isBusy}) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({dimmed: {opacity: 0.6}});
