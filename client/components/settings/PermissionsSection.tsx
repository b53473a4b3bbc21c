import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import type { Tone } from "@/constants/theme";
import { usePermissionPrompt } from "@/hooks/permissions/usePermissionPrompt";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from "@/services/permissions";
import { joinDetails } from "@shared/format/text";

const PERMISSION_ROWS: Record<PermissionName, ListRowProps> = {
  location: { icon: "map-pin", title: "Location", subtitle: "for shifts and charges" },
  camera: { icon: "camera", title: "Camera", subtitle: "for photos and plates" },
  notifications: { icon: "bell", title: "Notifications", subtitle: "for flag alerts" },
};

const STATUS_APPEARANCES: Record<PermissionStatus, { label: string; tone: Tone }> = {
  granted: { label: "Allowed", tone: "success" },
  approximate: { label: "Not precise", tone: "warning" },
  denied: { label: "Denied", tone: "danger" },
  undetermined: { label: "Not asked", tone: "foregroundMuted" },
};

function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { icon, title, subtitle } = PERMISSION_ROWS[name];
  const { label, tone } = STATUS_APPEARANCES[usePermissionStatus(name)];
  const promptForPermission = usePermissionPrompt(name);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={joinDetails(label, subtitle)}
      onPress={promptForPermission}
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
