import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';

/** One row's slice of a card, so that a virtualized list can look like a `RowGroup`. */
export function RowGroupItem({isFirst, isLast, children}) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({children}) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    item: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      paddingHorizontal: 14,
    },
    first: {
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
      borderTopWidth: 1,
    },
    last: {
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
      borderBottomWidth: 1,
    },
    divider: {borderTopColor: colors.border, borderTopWidth: 1},
  });
