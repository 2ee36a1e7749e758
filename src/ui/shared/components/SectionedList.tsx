import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { QueryState } from '../query/queryState';
import { useRefreshControl } from '../query/useRefreshControl';
import { SPACING } from '../theme/tokens';
import { useContentPadding } from './ScrollBody';
import { SectionHeading } from './SectionHeading';
import { Column } from './Stack';

interface SectionedListProps<Item> {
  items: Item[];
  queries: QueryState[];
  header?: ReactNode;
  getKey: (item: Item) => string;
  /** A heading shows above each item whose title differs from that of the item before it. */
  getSectionTitle: (item: Item) => string | undefined;
  renderItem: (item: Item) => ReactNode;
}

/** A virtualised list of cards with headings and pull-to-refresh. */
export function SectionedList<Item>({
  items,
  queries,
  header,
  getKey,
  getSectionTitle,
  renderItem,
}: SectionedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(queries);
  const padding = useContentPadding();
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.item}>
            {header}
          </Column>
        ) : null
      }
      renderItem={({ item, index }) => {
        const title = getSectionTitle(item);
        const previous = items[index - 1];
        return (
          <Column gap="md" style={styles.item}>
            {title !== undefined &&
              (previous === undefined || getSectionTitle(previous) !== title) && (
                <SectionHeading title={title} />
              )}
            {renderItem(item)}
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.md } });
