import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useSession } from "@/context/SessionContext";
import { useAction } from "@/hooks/ui/useAction";

export function BreakButton({ isOnBreak }: { isOnBreak: boolean }): ReactNode {
  const [setOnBreak] = useAction(useSession().shift.setOnBreak, "Couldn't save that. Try again.");

  return (
    <Button
      label={isOnBreak ? "End break" : "Take a break"}
      icon={isOnBreak ? "play" : "coffee"}
      variant="hero"
      size="small"
      onPress={() => setOnBreak(!isOnBreak)}
    />
  );
}
