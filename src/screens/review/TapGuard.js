import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const GUARD_DURATION_MS = 500;

/**
 * Ignores taps for `GUARD_DURATION_MS` after `contentKey` changes. When a card is removed from a
 * list, the next one takes its position, and a double tap would act on it too.
 */
export function TapGuard({contentKey, children}) {
  const [settledKey, setSettledKey] = useState(contentKey);
  useEffect(() => {
    const timer = setTimeout(
      () => setSettledKey(contentKey),
      GUARD_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [contentKey]);
  return (
    <View
      collapsable={false}
      style={[styles.container, contentKey !== settledKey && styles.guarded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  guarded: {pointerEvents: 'none'},
});
