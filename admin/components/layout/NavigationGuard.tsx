import { useWindowEvent } from "@mantine/hooks";
import type { ReactNode } from "react";
import { useBlocker } from "react-router";

import { hasUnsavedChanges } from "../../hooks/useUnsavedChanges";
import { DiscardModal } from "../form/DiscardModal";

/**
 * Asks before a navigation or a reload discards a form's input. Render it outside `Activity`: when
 * that restarts its effects, `useBlocker` registers its previous key again and never removes it.
 */
export function NavigationGuard(): ReactNode {
  const blocker = useBlocker(hasUnsavedChanges);
  useWindowEvent("beforeunload", (event) => {
    if (hasUnsavedChanges()) event.preventDefault();
  });

  if (blocker.state !== "blocked") return null;
  return <DiscardModal onDiscard={() => blocker.proceed()} onCancel={() => blocker.reset()} />;
}
