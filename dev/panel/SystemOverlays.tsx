import type { ReactNode } from "react";
import { useStore } from "zustand";

import { outputsStore } from "../standIns/controls";

/** The dialogs and notifications that a phone's system draws over the app. */
export function SystemOverlays(): ReactNode {
  const { dialog, notification } = useStore(outputsStore);
  return (
    <>
      {notification && (
        <button className="notification" onClick={notification.onPress}>
          <strong>{notification.title}</strong>
          {notification.body}
        </button>
      )}
      {dialog && (
        <div className="dialog-backdrop">
          <div role="alertdialog" aria-label={dialog.title}>
            <strong>{dialog.title}</strong>
            <p>{dialog.message}</p>
            <button onClick={() => dialog.onAnswer(false)}>{dialog.cancelLabel}</button>
            <button data-destructive={dialog.isDestructive} onClick={() => dialog.onAnswer(true)}>
              {dialog.confirmLabel}
            </button>
          </div>
        </div>
      )}
    </>
  );
}
