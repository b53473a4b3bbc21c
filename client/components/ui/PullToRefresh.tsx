import { type ReactNode, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { usePalette } from "@/context/ColourSchemeContext";

/** On Android, the scroll view passes itself in as `children`, with a `style`. */
interface PullToRefreshProps extends Pick<RefreshControlProps, "children" | "style"> {
  /** The spinner shows until the promise settles. The screen displays any failure. */
  onRefresh: () => Promise<unknown>;
}

/** The `refreshControl` of a scroll view or a list. */
export function PullToRefresh({ onRefresh, ...controlProps }: PullToRefreshProps): ReactNode {
  const { primary, surface } = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={surface}
    />
  );
}
