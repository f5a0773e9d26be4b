import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/design/metrics';

interface PagedListProps<Item> extends FlashListProps<Item> {
  readonly data: readonly Item[];
}

const PAGE_SIZE = 50;

/** FlashList computes a layout for every item of `data`, so it receives one page at a time. */
export function PagedList<Item>({ data, ...listProps }: PagedListProps<Item>): ReactElement {
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const pagedData = data.slice(0, itemLimit);
  return (
    <FlashList
      {...listProps}
      data={pagedData}
      onEndReached={() => setItemLimit(pagedData.length + PAGE_SIZE)}
      drawDistance={SIZE.listDrawDistance}
      onEndReachedThreshold={2}
      ItemSeparatorComponent={ItemSeparator}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: SPACE.sm },
});
