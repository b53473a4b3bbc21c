import { useEffect } from "react";

let dirtyFormCount = 0;

export function hasUnsavedChanges(): boolean {
  return dirtyFormCount > 0;
}

/** While `isDirty` and the component is visible, `NavigationGuard` asks before the page is left. */
export function useUnsavedChanges(isDirty: boolean): void {
  useEffect(() => {
    if (!isDirty) return;
    dirtyFormCount += 1;
    return () => {
      dirtyFormCount -= 1;
    };
  }, [isDirty]);
}
