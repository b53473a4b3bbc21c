import type { InitialState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/context/RuntimeContext";
import SignInScreen from "@/screens/auth/SignInScreen";
import FailureScreen from "@/screens/FailureScreen";

import { SignedInApp } from "./SignedInApp";

export function AuthSwitch({ initialState }: { initialState?: InitialState }): ReactNode {
  const state = useStore(useRuntime().auth);

  switch (state.status) {
    case "starting":
      return null;
    case "startFailed":
      return <FailureScreen title="Kerbline couldn't start" />;
    case "signedOut":
      return <SignInScreen {...state} />;
    case "signedIn":
      return <SignedInApp session={state.session} initialState={initialState} />;
  }
}
