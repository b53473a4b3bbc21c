import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { Text } from "@/components/ui/Text";
import { useProfile, useSession } from "@/context/SessionContext";
import { useRecentCharges } from "@/hooks/charges/useCharges";
import { usePrintCharge, usePrinterState } from "@/hooks/printer/usePrinter";
import { useAction } from "@/hooks/ui/useAction";
import { useToday } from "@/hooks/ui/useToday";
import { printTestTicket } from "@/lib/printer/printJobs";
import { joinDetails } from "@shared/format/text";
import { formatTimeWithDay } from "@shared/format/time";
import { isPrintable } from "@shared/rules/chargeState";

export function PrinterActions(): ReactNode {
  const session = useSession();
  const { timeZone } = useProfile().operator;
  const today = useToday();
  const { isPrinting } = usePrinterState();
  const lastCharge = useRecentCharges().find(isPrintable);
  const printCharge = usePrintCharge();
  const [printTest] = useAction(() => printTestTicket(session));

  return (
    <>
      <Row canWrap>
        <Button
          label="Test print"
          variant="secondary"
          size="small"
          flexGrow={1}
          isDisabled={isPrinting}
          onPress={printTest}
        />
        <Button
          label="Reprint last"
          variant="secondary"
          size="small"
          flexGrow={1}
          isDisabled={isPrinting || !lastCharge}
          onPress={() => lastCharge && printCharge(lastCharge)}
        />
      </Row>
      <Text variant="detail" colour="foregroundMuted" align="center">
        {lastCharge
          ? `Last charge: ${joinDetails(lastCharge.plate, formatTimeWithDay(lastCharge.issuedAt, today, timeZone))}`
          : "You have no charge to reprint yet."}
      </Text>
    </>
  );
}
