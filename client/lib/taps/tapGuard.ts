import { createStore } from "zustand/vanilla";

import type { ReadonlyStore } from "@/lib/derivedStore";
import type { DeviceClock } from "@/services/system";

/** Longer than a double tap, and shorter than the time needed to read a new control and aim. */
export const TAP_GUARD_MS = 500;
/** How far, in points, the second tap of a double tap can land from the first. */
export const TAP_TOLERANCE = 24;

/** A position in the window, as a press event reports it. */
export interface TapPoint {
  pageX: number;
  pageY: number;
}

interface TapGuardState {
  /** Where a control has just acted. A control there ignores presses, whichever it now is. */
  point: TapPoint | null;
  /** Each set has the groups of controls that one recent change moved or replaced. */
  changedGroupIds: ReadonlySet<string>[];
}

/** Keeps a tap from pressing a control that the user did not aim at, for `TAP_GUARD_MS`. */
export interface TapGuard extends ReadonlyStore<TapGuardState> {
  /** Returns false for a press at the guarded point, and otherwise guards `point`. */
  acceptPress: (point: TapPoint) => boolean;
  guardPoint: (point: TapPoint) => void;
  guardGroups: (groupIds: string[]) => void;
}

export function isGroupGuarded({ changedGroupIds }: TapGuardState, groupId: string): boolean {
  return changedGroupIds.some((groupIds) => groupIds.has(groupId));
}

function isSamePoint(first: TapPoint, second: TapPoint): boolean {
  return Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) < TAP_TOLERANCE;
}

export function createTapGuard({ startTimer }: DeviceClock): TapGuard {
  const { setState, ...store } = createStore<TapGuardState>(() => ({
    point: null,
    changedGroupIds: [],
  }));
  let cancelPointTimer: (() => void) | undefined;

  function guardPoint({ pageX, pageY }: TapPoint): void {
    setState({ point: { pageX, pageY } });
    cancelPointTimer?.();
    cancelPointTimer = startTimer(() => setState({ point: null }), TAP_GUARD_MS);
  }

  return {
    ...store,
    guardPoint,

    acceptPress: (point) => {
      const guardedPoint = store.getState().point;
      if (guardedPoint && isSamePoint(guardedPoint, point)) return false;
      guardPoint(point);
      return true;
    },

    guardGroups: (groupIds) => {
      if (groupIds.length === 0) return;
      setState((state) => ({ changedGroupIds: [...state.changedGroupIds, new Set(groupIds)] }));
      startTimer(
        () => setState((state) => ({ changedGroupIds: state.changedGroupIds.slice(1) })),
        TAP_GUARD_MS,
      );
    },
  };
}

/** Returns the rows of a list that are no longer where the user last saw them, or that replace one. */
export function findMovedRowIds(previousIds: string[], ids: string[]): string[] {
  const previousIndexes = new Map(previousIds.map((id, index) => [id, index]));
  const movedIds: string[] = [];
  let maxPreviousIndex = -1;
  for (const [index, id] of ids.entries()) {
    const previousIndex = previousIndexes.get(id) ?? Infinity;
    maxPreviousIndex = Math.max(maxPreviousIndex, previousIndex);
    // Rows differ in height, so a row keeps its position only if the same rows are above it.
    const isUnmoved = previousIndex === index && maxPreviousIndex === index;
    const isAppended = !previousIndexes.has(id) && index >= previousIds.length;
    if (!isUnmoved && !isAppended) movedIds.push(id);
  }
  return movedIds;
}
