import type { ReactNode } from "react";

import { Badge, type BadgeProps } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/useAction";
import { usePermissionStatus } from "@/hooks/usePermissionStatus";
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from "@/services/permissions";

const PERMISSION_ROWS: Record<PermissionName, ListRowProps> = {
  location: { icon: "map-pin", title: "Location", subtitle: "Shifts and charges" },
  camera: { icon: "camera", title: "Camera", subtitle: "Evidence and plates" },
  notifications: { icon: "bell", title: "Notifications", subtitle: "Flagged vehicles" },
};

const STATUS_BADGES: Record<PermissionStatus, BadgeProps> = {
  granted: { label: "Allowed", tone: "success", icon: "check" },
  approximate: { label: "Not precise", tone: "warning" },
  denied: { label: "Denied", tone: "danger", icon: "x" },
  undetermined: { label: "Not asked", tone: "foregroundMuted" },
};

function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { permissions, services } = useSession();
  const status = usePermissionStatus(name);
  const [changePermission] = useAction(() =>
    status === "undetermined"
      ? permissions.requestPermission(name)
      : services.permissions.openSystemSettings(),
  );

  return (
    <ListRow
      {...PERMISSION_ROWS[name]}
      trailing={<Badge {...STATUS_BADGES[status]} />}
      onPress={changePermission}
    />
  );
}

export function PermissionsSection(): ReactNode {
  return (
    <Section title="Permissions">
      <Card>
        {PERMISSION_NAMES.map((name) => (
          <PermissionRow key={name} name={name} />
        ))}
      </Card>
    </Section>
  );
}
