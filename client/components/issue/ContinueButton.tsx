import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { useIsNarrowWindow } from "@/hooks/ui/useIsNarrowWindow";

export function ContinueButton(
  buttonProps: Pick<ButtonProps, "onPress" | "isDisabled">,
): ReactNode {
  // In a narrow window the arrow would push a second footer button onto a row of its own.
  const trailingIcon = useIsNarrowWindow() ? undefined : "arrow-right";
  return <Button label="Continue" trailingIcon={trailingIcon} flexGrow={2} {...buttonProps} />;
}
