import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Layout";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { SPACE } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { usePermissionPrompt } from "@/hooks/permissions/usePermissionPrompt";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useLastSyncText } from "@/hooks/sync/useLastSyncText";
import type { PermissionName } from "@/services/permissions";

/** Shown while the queue may be out of date. */
export function SyncNotice(): ReactNode {
  const { refreshedAt, refreshError } = useStore(useSession().queue);
  const isOnline = useIsOnline();
  const lastSyncText = useLastSyncText(refreshedAt, refreshError);

  if (refreshedAt === null || (isOnline && refreshError === null)) return null;

  return (
    <Column style={styles.sync}>
      <Banner tone="warning" icon="wifi-off" title={lastSyncText} />
    </Column>
  );
}

interface PermissionNoticeProps extends Pick<ListRowProps, "icon" | "title" | "subtitle"> {
  name: PermissionName;
}

function PermissionNotice({ name, ...rowProps }: PermissionNoticeProps): ReactNode {
  const status = usePermissionStatus(name);
  const promptForPermission = usePermissionPrompt(name);

  if (status === "granted") return null;
  return (
    <Card style={styles.permission}>
      <ListRow {...rowProps} onPress={promptForPermission} />
    </Card>
  );
}

export function NotificationNotice(): ReactNode {
  return (
    <PermissionNotice
      name="notifications"
      icon="bell"
      title="Turn on notifications"
      subtitle="Get alerts for new flags"
    />
  );
}

export function LocationNotice(): ReactNode {
  return (
    <PermissionNotice
      name="location"
      icon="navigation"
      title="Allow precise location"
      subtitle="See which flag is nearest"
    />
  );
}

const styles = StyleSheet.create({
  sync: { marginBottom: SPACE.md },
  permission: { marginVertical: SPACE.sm, paddingVertical: SPACE.sm },
});
