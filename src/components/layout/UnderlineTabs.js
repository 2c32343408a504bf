import {ScrollView, StyleSheet} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../text/AppText';

/** @param {{tabs: {value: string, label: string}[], value: string, onChange: (value: string) => void}} props */
export function UnderlineTabs({tabs, value, onChange}) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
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
