import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '@providers/ThemeProvider';

const MIN_COLUMN_WIDTH = 120;
const MIN_LABEL_WIDTH = 110;

/** Lays children out top to bottom. `gap` names a spacing token, and `isFlexible` fills a row. */
export function Stack({gap = 'md', isFlexible, style, ...props}) {
  const {spacing} = useTheme();
  return (
    <View
      style={[{gap: spacing[gap]}, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/** Lays children out left to right, centred vertically. */
export function Row({gap = 'sm', wraps, style, ...props}) {
  return (
    <Stack
      gap={gap}
      style={[styles.row, wraps && styles.wrap, style]}
      {...props}
    />
  );
}

/** A `Row` that its first child fills. The others move under it where they would leave it too little room. */
export function SplitRow({children, ...rowProps}) {
  const flexBasis = MIN_LABEL_WIDTH * useTheme().fontScale;
  const [first, ...others] = Children.toArray(children);
  return (
    <Row wraps {...rowProps}>
      <View style={[styles.column, {flexBasis}]}>{first}</View>
      {others}
    </Row>
  );
}

/** Gives children equal widths, and wraps them where large text leaves too little room. */
export function Columns({gap = 'md', children}) {
  const flexBasis = MIN_COLUMN_WIDTH * useTheme().fontScale;
  return (
    <Stack gap={gap} style={[styles.columns, styles.wrap]}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, {flexBasis}]}>{child}</View>,
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  columns: {flexDirection: 'row'},
  column: {flexGrow: 1, flexShrink: 1},
});
