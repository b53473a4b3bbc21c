import type { ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { OpenSettingsButton } from "@/components/ui/OpenSettingsButton";
import { usePermissionStatus } from "@/hooks/permissions/usePermissionStatus";

/** Absent while precise location is allowed. */
export function LocationBanner(): ReactNode {
  if (usePermissionStatus("location") === "granted") return null;
  return (
    <Banner
      tone="danger"
      icon="map-pin"
      title="Location is needed"
      message="Allow precise location in Settings to issue this charge."
      isBlocking
    >
      <OpenSettingsButton size="small" />
    </Banner>
  );
}
