import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {usePullToRefresh} from '@hooks/usePullToRefresh';
import {useStyles} from '@providers/ThemeProvider';
import {RowGroupItem} from '../cards/RowGroup';
import {SectionHeader} from '../layout/SectionHeader';
import {Stack} from '../layout/Stack';

/**
 * A virtualized list with pull to refresh. Rows are recycled, so they must not keep state.
 *
 * @param {object} props
 * @param {{id: string}[]} props.items
 * @param {(item: object) => import('react').ReactElement} props.renderItem
 * @param {boolean | ((item: object) => boolean)} [props.isGrouped]
 *   Joins the rows of a section into one card. Otherwise each row renders its own card.
 * @param {(item: object) => string} [props.getSectionTitle] A heading appears where this changes.
 * @param {import('react').ReactNode} [props.header]
 * @param {import('react').ReactElement} [props.footer]
 * @param {import('react').ReactElement} [props.empty]
 * @param {() => void} [props.onEndReached]
 */
export function VirtualList({
  items,
  renderItem,
  isGrouped,
  getSectionTitle = () => '',
  header,
  footer,
  empty,
  onEndReached,
}) {
  const styles = useStyles(createStyles);
  const refreshControl = usePullToRefresh();

  const renderRow = ({item, index}) => {
    const title = getSectionTitle(item);
    const isBoundary = neighbor =>
      !neighbor || getSectionTitle(neighbor) !== title;
    const isFirst = isBoundary(items[index - 1]);
    const isLast = isBoundary(items[index + 1]);
    const isInGroup =
      typeof isGrouped === 'function' ? isGrouped(item) : isGrouped;
    return (
      <Stack style={(isLast || !isInGroup) && styles.spaced}>
        {isFirst && title ? <SectionHeader title={title} /> : null}
        {isInGroup ? (
          <RowGroupItem isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </RowGroupItem>
        ) : (
          renderItem(item)
        )}
      </Stack>
    );
  };

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderRow}
      ListHeaderComponent={
        header ? <Stack style={styles.spaced}>{header}</Stack> : null
      }
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
    />
  );
}

const createStyles = ({sizes, spacing, isNarrow}) =>
  StyleSheet.create({
    // The last row scrolls clear of a floating button and the safe area.
    content: {
      padding: spacing.lg,
      paddingBottom: sizes.primaryAction + spacing.xl,
    },
    spaced: {paddingBottom: spacing.md},
    empty: {paddingTop: isNarrow ? 0 : spacing.xl},
  });
