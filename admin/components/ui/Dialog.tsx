import { Modal, type ModalProps } from "@mantine/core";
import type { ReactNode } from "react";

import { useFocusRestoration } from "../../hooks/useFocusRestoration";

/** A modal that is open while it is mounted. */
export function Dialog(props: Omit<ModalProps, "opened">): ReactNode {
  useFocusRestoration();
  return <Modal opened {...props} />;
}
