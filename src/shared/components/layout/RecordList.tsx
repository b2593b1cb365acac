import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { FAB_SIZE } from '../ui/Fab';
import { Section } from '../ui/Section';
import { ScrollBody } from './ScrollBody';
import { SyncRefreshControl } from './SyncRefreshControl';

type ItemLayout = 'rows' | 'cards';

interface RecordListProps<Item> {
  items: readonly Item[];
  /** Returns a memoized component, so that an edit renders only its own row again. */
  renderItem(item: Item): ReactElement;
  /** rows joins ListRows into one card per section; cards spaces separate Cards. */
  layout?: ItemLayout | ((item: Item) => ItemLayout);
  /** Consecutive items with the same title form a section. */
  getSectionTitle?(item: Item): string;
  header?: ReactNode;
  /** Omitted only by a list that always has an item. */
  emptyState?: EmptyStateProps;
  /** Pass it while a search or filter is active. An empty list then offers Clear filters. */
  onClearFilters?(): void;
  /** Wraps the no-matches state, for a screen that has other results to show in its place. */
  renderNoMatches?(state: ReactElement): ReactNode;
  onEndReached?(): void;
}

export function RecordList<Item extends { id: string }>({
  items,
  renderItem,
  layout = 'rows',
  getSectionTitle,
  header,
  emptyState,
  onClearFilters,
  renderNoMatches = state => state,
  onEndReached,
}: RecordListProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset() + FAB_SIZE + spacing.xxl;

  if (items.length === 0) {
    return (
      <ScrollBody isRefreshable>
        {header}
        {onClearFilters
          ? renderNoMatches(
              <EmptyState
                icon="search-outline"
                tone="neutral"
                title={t('common.noMatches.title')}
                message={t('common.noMatches.message')}
                action={{
                  label: t('common.clearFilters'),
                  onPress: onClearFilters,
                }}
              />,
            )
          : emptyState && <EmptyState {...emptyState} />}
      </ScrollBody>
    );
  }

  const getLayout = (item: Item) =>
    typeof layout === 'string' ? layout : layout(item);

  const renderCell = ({ item, index }: { item: Item; index: number }) => {
    const title = getSectionTitle?.(item);
    const isSectionEdge = (neighbor: Item | undefined) =>
      !neighbor || getSectionTitle?.(neighbor) !== title;
    const isCard = getLayout(item) === 'cards';
    const isFirst = isSectionEdge(items[index - 1]);
    const isLast = isSectionEdge(items[index + 1]);
    return (
      <View style={[styles.cell, (isLast || isCard) && styles.spaced]}>
        {isFirst && title ? <Section title={title} /> : null}
        {isCard ? (
          renderItem(item)
        ) : (
          <View
            style={[
              styles.row,
              isFirst && styles.firstRow,
              isLast && styles.lastRow,
            ]}
          >
            <View style={isFirst && styles.clippedDivider}>
              {renderItem(item)}
            </View>
          </View>
        )}
      </View>
    );
  };

  return (
    <FlashList
      data={items}
      getItemType={getLayout}
      keyExtractor={item => item.id}
      renderItem={renderCell}
      ListHeaderComponent={
        header ? (
          <View style={[styles.cell, styles.spaced]}>{header}</View>
        ) : null
      }
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<SyncRefreshControl />}
      onEndReached={onEndReached}
    />
  );
}

const useStyles = createStyles(colors => ({
  cell: { gap: spacing.md },
  spaced: { paddingBottom: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  clippedDivider: { marginTop: -1 },
}));
