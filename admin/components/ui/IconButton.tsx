import { ActionIcon } from "@mantine/core";
import type { ReactNode } from "react";
import type { Icon } from "react-feather";

interface IconButtonProps {
  icon: Icon;
  label: string;
  onClick: () => void;
}

export function IconButton({ icon: ButtonIcon, label, onClick }: IconButtonProps): ReactNode {
  return (
    <ActionIcon
      variant="subtle"
      color="muted"
      size={44}
      title={label}
      aria-label={label}
      onClick={onClick}
    >
      <ButtonIcon size={18} aria-hidden />
    </ActionIcon>
  );
}
