import {useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';

// How much of the tab before the selected one stays visible.
const PREVIOUS_TAB_WIDTH = 64;

/** @param {{tabs: {value: string, label: string}[], value: string, onChange: (value: string) => void}} props */
export function UnderlineTabs({tabs, value, onChange}) {
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});

  // Tabs can be wider than the screen, and a link can open the last one.
  const revealSelectedTab = useCallback(() => {
    const x = (offsetsRef.current[value] ?? 0) - PREVIOUS_TAB_WIDTH;
    scrollRef.current?.scrollTo({x: Math.max(x, 0), animated: false});
  }, [value]);
  useEffect(revealSelectedTab, [revealSelectedTab]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      role="tablist"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            onLayout={event => {
              offsetsRef.current[tab.value] = event.nativeEvent.layout.x;
              revealSelectedTab();
            }}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <AppText
              variant={isSelected ? 'label' : 'option'}
              color={isSelected ? 'link' : 'muted'}>
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = ({colors, sizes, spacing}) =>
  StyleSheet.create({
    tabs: {flexGrow: 1},
    tab: {
      alignItems: 'center',
      borderBottomColor: 'transparent',
      borderBottomWidth: 3,
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
    },
    selectedTab: {borderBottomColor: colors.link},
  });
