import { useIsFocused } from "@react-navigation/native";
import { use, useEffect, useState } from "react";
import { useStore } from "zustand";

import { useSession } from "@/context/SessionContext";
import { TapGuardContext } from "@/context/TapGuardContext";
import { createPatrolStore, type PatrolStore } from "@/lib/patrol/patrolStore";
import { playSuccessHaptic, playWarningHaptic } from "@/services/haptics";

/** A read or a live check replaces the screen's controls without a tap. */
export const PATROL_TAP_GROUP = "patrol";

/** Creates the screen's store. It is paused, and lets the phone lock, while the screen is hidden. */
export function usePatrol(): PatrolStore {
  const session = useSession();
  const { outbox, reportError } = session;
  const { appLifecycle } = session.services;
  const [patrol] = useState(() => createPatrolStore(session));
  const tapGuard = use(TapGuardContext);
  const isFocused = useIsFocused();
  const isPaused = useStore(patrol, (state) => state.isPaused);

  useEffect(() => {
    if (!isFocused) return;
    patrol.setPaused(false);
    const subscriptions = [
      appLifecycle.onBackground(() => patrol.setPaused(true)),
      appLifecycle.onForeground(() => patrol.setPaused(false)),
      patrol.subscribe(({ stop, results: [result] }, previousState) => {
        const isNewResult = result !== previousState.results[0] && !result?.isRepeat;
        if (isNewResult && !result?.decision.shouldStop) playSuccessHaptic();
        if ((stop === null) === (previousState.stop === null)) return;
        tapGuard.guardGroups([PATROL_TAP_GROUP]);
        if (stop) playWarningHaptic();
        else patrol.setPaused(false);
      }),
    ];
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      patrol.setPaused(true);
    };
  }, [patrol, appLifecycle, tapGuard, isFocused]);

  useEffect(() => {
    if (isPaused) return;
    appLifecycle.setScreenAwake(true).catch(reportError);
    return () => void appLifecycle.setScreenAwake(false).catch(reportError);
  }, [appLifecycle, isPaused, reportError]);

  useEffect(
    () => () => {
      patrol.endStop();
      void outbox.sendBatches();
    },
    [patrol, outbox],
  );

  return patrol;
}
