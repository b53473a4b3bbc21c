import type { ComboboxItem } from "@mantine/core";

import { useSession } from "./useSession";

/** Lists the current zones, and any archived ones among `selectedIds`. */
export function useZoneOptions(selectedIds: string[]): ComboboxItem[] {
  return useSession()
    .zones.filter(({ id, isArchived }) => !isArchived || selectedIds.includes(id))
    .map(({ id, name, isArchived }) => ({
      value: id,
      label: isArchived ? `${name} (archived)` : name,
    }));
}
