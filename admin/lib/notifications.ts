import { notifications } from "@mantine/notifications";

import { getErrorMessage } from "./errors";

const NOTIFICATION_OPTIONS = { withBorder: true, withCloseButton: false };

export function showSuccess(message: string): void {
  notifications.show({ ...NOTIFICATION_OPTIONS, color: "success", message });
}

export function showError(error: Error): void {
  const message = getErrorMessage(error);
  // The id prevents a second copy of a visible message.
  notifications.show({ ...NOTIFICATION_OPTIONS, id: message, color: "danger", message });
}
