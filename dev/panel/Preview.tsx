import "./preview.css";

import { type ReactNode, useState } from "react";

import { App } from "@/App";
import type { Runtime } from "@/lib/session/runtime";

import { DevPanel } from "./DevPanel";
import { SystemOverlays } from "./SystemOverlays";

/** The app in a phone-sized frame. The dev panel is beside it, or behind a tab in a narrow window. */
export function Preview({ runtime }: { runtime: Runtime }): ReactNode {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <div className="preview">
      <div className="phone">
        <App runtime={runtime} />
        <SystemOverlays />
      </div>
      <button
        className="panel-tab"
        aria-label="Dev panel"
        aria-expanded={isPanelOpen}
        onClick={() => setIsPanelOpen(!isPanelOpen)}
      />
      <DevPanel />
    </div>
  );
}
