import type { ReactElement } from 'react';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Column } from './Layout';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBodyStyle } from './screenLayout';

interface ListScreenProps<Item> extends ScreenFrameProps {
  data: readonly Item[];
  renderItem: ListRenderItem<Item>;
  /** Defaults to the item's `key` or `id`. */
  keyExtractor?: (item: Item, index: number) => string;
  emptyState?: ReactElement;
  /** Lower both for tall or expensive items. */
  initialNumToRender?: number;
  windowSize?: number;
}

/** A screen whose body is a virtualized list. `children` scroll with it, above the first item. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyExtractor,
  emptyState,
  initialNumToRender,
  windowSize = 5,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const bodyStyle = useBodyStyle(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        data={data}
        renderItem={renderItem}
        keyExtractor={keyExtractor}
        ListHeaderComponent={children ? <Column style={styles.header}>{children}</Column> : null}
        ListEmptyComponent={emptyState}
        ItemSeparatorComponent={ItemSeparator}
        initialNumToRender={initialNumToRender}
        windowSize={windowSize}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={bodyStyle}
      />
    </ScreenFrame>
  );
}

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.gap },
  separator: { height: SPACING.gap },
});
