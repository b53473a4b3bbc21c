import type { ReactNode } from "react";

import { useServices } from "@/context/RuntimeContext";
import { useAction } from "@/hooks/ui/useAction";

import { Button, type ButtonProps } from "./Button";

/** Opens the app's page in the system settings, where the user can grant a denied permission. */
export function OpenSettingsButton(buttonProps: Pick<ButtonProps, "variant" | "size">): ReactNode {
  const [openSettings] = useAction(useServices().permissions.openSystemSettings);
  return <Button label="Open Settings" icon="settings" onPress={openSettings} {...buttonProps} />;
}
