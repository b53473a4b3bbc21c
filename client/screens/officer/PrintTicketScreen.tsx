import { type ReactNode, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { ChargeHero } from "@/components/charges/ChargeHero";
import { ChargeLoader } from "@/components/charges/ChargeLoader";
import { TicketBanner } from "@/components/charges/TicketBanner";
import { IssuedHeading } from "@/components/printer/IssuedHeading";
import { PrintButton } from "@/components/printer/PrintButton";
import { PrinterProblemBanner } from "@/components/printer/PrinterBanners";
import { PrinterCard } from "@/components/printer/PrinterCard";
import { TicketPreview } from "@/components/printer/TicketPreview";
import { Button } from "@/components/ui/Button";
import { ScreenFrame } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/ScreenHeader";
import { SPACE } from "@/constants/theme";
import { useProfile } from "@/context/SessionContext";
import { usePrinterState, useRefreshPrinterOnMount } from "@/hooks/printer/usePrinter";
import { useFocusedValue } from "@/hooks/ui/useFocusedValue";
import { useScrollReset } from "@/hooks/ui/useScrollReset";
import { listUnexpectedReviews } from "@/lib/charges/chargeRules";
import type { ScreenProps } from "@/navigation/routes";
import { isPrintable } from "@shared/rules/chargeState";
import { buildTicket } from "@shared/rules/ticket";
import type { Charge } from "@shared/schemas/charges";

const TITLE = "Ticket";

function TicketContent({
  charge,
  isJustIssued,
}: {
  charge: Charge;
  isJustIssued: boolean;
}): ReactNode {
  const { operator } = useProfile();
  const { fault, isPrinting } = usePrinterState();
  // Otherwise the recorded print would add COPY to the preview while the screen closes.
  const shownCharge = useFocusedValue(charge);
  const scrollViewRef = useRef<ScrollView>(null);
  // The banners are above the ticket.
  useScrollReset(scrollViewRef, fault !== null && !isPrinting);
  useScrollReset(scrollViewRef, listUnexpectedReviews(charge).length);

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      {isJustIssued && isPrintable(charge) && <IssuedHeading charge={charge} />}
      <TicketBanner charge={charge} />
      <PrinterProblemBanner />
      {isPrintable(charge) ? (
        <TicketPreview ticket={buildTicket(shownCharge, operator)} />
      ) : (
        <ChargeHero charge={charge} />
      )}
    </ScrollView>
  );
}

export default function PrintTicketScreen({
  navigation,
  route,
}: ScreenProps<"PrintTicket">): ReactNode {
  const { chargeId, isJustIssued } = route.params;
  useRefreshPrinterOnMount();

  function closeScreen(charge: Charge): void {
    // A print can finish after the officer has moved to another screen, which must stay open.
    if (!navigation.isFocused()) return;
    if (isJustIssued && isPrintable(charge)) navigation.replace("Service", { chargeId });
    else navigation.goBack();
  }

  return (
    <ChargeLoader chargeId={chargeId} title={TITLE}>
      {(charge) => (
        <ScreenFrame
          header={!isJustIssued && <StackHeader title={TITLE} />}
          footer={
            <>
              {isJustIssued && (
                <Button
                  label="Skip"
                  variant="secondary"
                  flexGrow={1}
                  onPress={() => closeScreen(charge)}
                />
              )}
              <PrintButton charge={charge} onPrinted={() => closeScreen(charge)} />
            </>
          }
        >
          <TicketContent charge={charge} isJustIssued={isJustIssued} />
          <View style={styles.printer}>
            <PrinterCard />
          </View>
        </ScreenFrame>
      )}
    </ChargeLoader>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  printer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
