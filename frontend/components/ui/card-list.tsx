import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { useRefreshProps } from '@/hooks/use-refresh';
import { layout } from '@/styles/primitives';
import { spacing } from '@/styles/tokens';
import { Button } from './button';
import { CardSegment, SectionTitle } from './card';
import { OfflineBanner } from './screen';

// In screens of content. The default of 21 renders hundreds of rows that nobody scrolls to.
const WINDOW_SIZE = 5;

interface Section<Item> {
  key: string;
  title?: string;
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  loadMore?: () => void;
}

interface Row extends Pick<Section<never>, 'key' | 'title' | 'loadMore'> {
  index: number;
  count: number;
  renderContent: () => ReactNode;
}

/** Flattens a section into `CardList` rows. An empty section has none, so its title is hidden too. */
export function createRows<Item extends { id: string }>({
  key,
  items,
  renderItem,
  ...section
}: Section<Item>): Row[] {
  return items.map((item, index) => ({
    ...section,
    key: `${key}/${item.id}`,
    index,
    count: items.length,
    renderContent: () => renderItem(item),
  }));
}

function CardRow({ row: { title, loadMore, index, count, renderContent } }: { row: Row }) {
  const { t } = useTranslation();
  const isLast = index === count - 1;
  return (
    <View style={isLast && styles.lastRow}>
      {index === 0 && title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <CardSegment index={index} count={count}>
        {renderContent()}
      </CardSegment>
      {isLast && loadMore && (
        <Button variant="plain" label={t('common.showMore')} onPress={loadMore} />
      )}
    </View>
  );
}

interface CardListProps {
  rows: Row[];
  header?: ReactNode;
  placeholder: ReactElement;
  bottomPadding?: number;
}

/** A virtualized list of card sections with pull-to-refresh. */
export function CardList({ rows, header, placeholder, bottomPadding = spacing.xs }: CardListProps) {
  const refreshProps = useRefreshProps();
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => <CardRow row={item} />}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[layout.column, styles.content, { paddingBottom: bottomPadding }]}
      ListEmptyComponent={placeholder}
      ListHeaderComponent={
        <View style={[layout.stack, styles.header]}>
          <OfflineBanner />
          {header}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingVertical: spacing.sm },
  lastRow: { marginBottom: spacing.md },
});
