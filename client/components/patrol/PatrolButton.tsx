import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { useDuty } from "@/hooks/shifts/useDuty";
import { useAction } from "@/hooks/ui/useAction";

/** Opens Patrol. Off duty, it offers to start a shift. */
export function PatrolButton(
  props: Pick<ButtonProps, "icon" | "variant" | "size" | "flexGrow">,
): ReactNode {
  const navigation = useNavigation();
  const { ensureOnDuty } = useDuty();
  const [startPatrol] = useAction(async () => {
    if (await ensureOnDuty()) navigation.navigate("Patrol");
  });
  return <Button {...props} label="Patrol" onPress={startPatrol} />;
}
