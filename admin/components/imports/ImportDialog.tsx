import { useMediaQuery } from "@mantine/hooks";
import type { ReactNode } from "react";

import { CLOSE_BUTTON_PROPS, PHONE_MEDIA_QUERY } from "../../theme/theme";
import { Dialog } from "../ui/Dialog";

interface ImportDialogProps {
  title: string;
  /** Prevents closing. */
  isBusy: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog wide enough for a table of changes. On a phone it fills the screen. */
export function ImportDialog({ isBusy, ...dialogProps }: ImportDialogProps): ReactNode {
  const isPhone = useMediaQuery(PHONE_MEDIA_QUERY, false, { getInitialValueInEffect: false });
  return (
    <Dialog
      size={1080}
      centered={false}
      {...(isPhone && { fullScreen: true, radius: 0 })}
      closeOnClickOutside={false}
      closeOnEscape={!isBusy}
      closeButtonProps={{ ...CLOSE_BUTTON_PROPS, disabled: isBusy }}
      {...dialogProps}
    />
  );
}
