import { notifications } from "@mantine/notifications";

import { getErrorMessage } from "./errors";
import type { Tone } from "../theme/theme";

/** Replaces the visible notification, because a stack of them covers the page on a phone. */
function showNotification(tone: Tone, message: string): void {
  notifications.clean();
  notifications.show({ color: tone, message, withBorder: true, withCloseButton: false });
}

export function showSuccess(message: string): void {
  showNotification("success", message);
}

export function showError(error: Error): void {
  showNotification("danger", getErrorMessage(error));
}
