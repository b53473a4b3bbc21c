import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { OpenSettingsButton } from "@/components/ui/OpenSettingsButton";

export function CameraDeniedState(): ReactNode {
  return (
    <EmptyState
      icon="camera-off"
      tone="warning"
      title="Camera access is needed"
      message="Allow the camera in Settings to scan plates and take evidence photos."
    >
      <OpenSettingsButton />
    </EmptyState>
  );
}
