import { notifications } from "@mantine/notifications";
import { useEffect } from "react";

/** Removes the visible toast when the component mounts. */
export function useToastDismissal(): void {
  useEffect(() => notifications.clean(), []);
}
