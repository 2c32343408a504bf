import {Children} from 'react';
import {StyleSheet} from 'react-native';
import {Row, Stack} from './Stack';

/** Cells of equal width. The rows are explicit, because on a phone widths that add up to 100 % can wrap. */
export function Grid({columnCount, gap, children}) {
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / columnCount);
  return (
    <Stack gap={gap}>
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <Row key={rowIndex} gap={gap} style={styles.row}>
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <Stack key={columnIndex} isFlexible>
              {cells[rowIndex * columnCount + columnIndex]}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({row: {alignItems: 'stretch'}});
