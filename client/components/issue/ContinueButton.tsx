import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";

export function ContinueButton(
  buttonProps: Pick<ButtonProps, "onPress" | "isDisabled">,
): ReactNode {
  return <Button label="Continue" trailingIcon="arrow-right" flexGrow={2} {...buttonProps} />;
}
