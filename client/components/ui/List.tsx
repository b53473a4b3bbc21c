import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useBottomInset } from "@/hooks/ui/useBottomInset";

import { PullToRefresh } from "./PullToRefresh";

interface ListProps<Item> extends Omit<FlashListProps<Item>, "onRefresh"> {
  ref?: Ref<FlashListRef<Item>>;
  onRefresh?: () => Promise<unknown>;
}

function ItemGap(): ReactNode {
  return <View style={styles.gap} />;
}

/** A virtualised list for a `ScreenFrame`, with the standard gutter and gap. */
export function List<Item>({ onRefresh, ...listProps }: ListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset() + SPACE.lg;
  return (
    <FlashList
      ItemSeparatorComponent={ItemGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise an item that is added at the top appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  gap: { height: SPACE.md },
});
