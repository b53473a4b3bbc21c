import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useSession } from "@/context/SessionContext";
import { canRequestVoid } from "@/lib/charges/chargeRules";
import type { Charge } from "@shared/schemas/charges";

/** The footer buttons of a charge that the user can print. */
export function ChargeActions({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const { userId } = useSession();
  const chargeId = charge.id;

  return (
    <>
      {canRequestVoid(charge, userId) && (
        <Button
          label="Request void"
          variant="secondary"
          flexGrow={1}
          onPress={() => navigation.navigate("ChargeText", { chargeId, purpose: "voidRequest" })}
        />
      )}
      <Button
        label={charge.printCount > 0 ? "Reprint" : "Print"}
        icon="printer"
        flexGrow={3}
        onPress={() => navigation.navigate("PrintTicket", { chargeId, isJustIssued: false })}
      />
    </>
  );
}
