import {StyleSheet} from 'react-native';
import {RowGroup} from '@components/cards/RowGroup';
import {useStyles} from '@providers/ThemeProvider';
import {CriticalBadge} from '../CriticalBadge';
import {ItemLine} from '../ItemLine';

export function TemplateItems({items}) {
  const styles = useStyles(createStyles);
  return (
    <RowGroup>
      {items.map((item, index) => (
        <ItemLine
          key={item.id}
          number={index + 1}
          text={item.text}
          style={styles.item}>
          {item.isCritical && <CriticalBadge />}
        </ItemLine>
      ))}
    </RowGroup>
  );
}

const createStyles = ({spacing}) =>
  StyleSheet.create({item: {paddingVertical: spacing.md}});
