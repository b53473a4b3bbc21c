import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { useProfile } from "@/context/SessionContext";
import { useIsOnline } from "@/hooks/sync/useIsOnline";
import { canRequestVoid } from "@/lib/charges/chargeRules";
import type { Charge } from "@shared/schemas/charges";

/** The footer buttons of a charge that the user can print. */
export function ChargeActions({ charge }: { charge: Charge }): ReactNode {
  const navigation = useNavigation();
  const { user } = useProfile();
  const isOnline = useIsOnline();
  // A void request works without a connection, and for a charge that has not synced.
  const canCancel = user.role === "supervisor" && isOnline && charge.receivedAt !== null;
  const chargeId = charge.id;

  return (
    <>
      {canCancel && (
        <Button
          label="Cancel charge"
          variant="danger"
          flexGrow={1}
          onPress={() => navigation.navigate("ChargeText", { chargeId, purpose: "cancellation" })}
        />
      )}
      {!canCancel && canRequestVoid(charge, user.id) && (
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
