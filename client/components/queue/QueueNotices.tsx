import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { SPACE } from "@/constants/theme";
import { useSession } from "@/context/SessionContext";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { usePermissionStatus } from "@/hooks/usePermissionStatus";
import type { PermissionName } from "@/services/permissions";
import { joinDetails } from "@shared/format/text";
import { formatAge } from "@shared/format/time";

import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { ListRow, type ListRowProps } from "../ui/ListRow";

function SyncNotice(): ReactNode {
  const { refreshedAt, refreshError } = useStore(useSession().queue);
  const isOnline = useIsOnline();
  const nowMs = useNow();

  if (refreshedAt === null || (isOnline && refreshError === null)) return null;
  const cause = isOnline ? "Couldn't refresh" : "Offline";
  return (
    <Column style={styles.notice}>
      <Banner
        tone="warning"
        icon="wifi-off"
        title={joinDetails(cause, `Last synced ${formatAge(refreshedAt, nowMs)}`)}
      />
    </Column>
  );
}

interface PermissionNoticeProps extends Pick<ListRowProps, "icon" | "title" | "subtitle"> {
  name: PermissionName;
}

function PermissionNotice({ name, ...rowProps }: PermissionNoticeProps): ReactNode {
  const { permissions, services } = useSession();
  const status = usePermissionStatus(name);
  const [requestAccess] = useAction(() =>
    status === "undetermined"
      ? permissions.requestPermission(name)
      : services.permissions.openSystemSettings(),
  );

  if (status === "granted") return null;
  return (
    <Card style={[styles.notice, styles.permission]}>
      <ListRow {...rowProps} onPress={requestAccess} />
    </Card>
  );
}

/** Says why the queue may be out of date, raise no alerts or show no distances. */
export function QueueNotices(): ReactNode {
  return (
    <>
      <SyncNotice />
      <PermissionNotice
        name="notifications"
        icon="bell"
        title="Turn on notifications"
        subtitle="Get alerts for new flags"
      />
      <PermissionNotice
        name="location"
        icon="navigation"
        title="Allow precise location"
        subtitle="See which flag is nearest"
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACE.md },
  permission: { paddingVertical: SPACE.sm },
});
