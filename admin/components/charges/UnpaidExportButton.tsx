import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import type { ReactNode } from "react";
import { Send } from "react-feather";
import { z } from "zod";

import { DEFAULT_PAYMENT_DAYS } from "@shared/rules/balance";
import { addCalendarDays, getLocalDay } from "@shared/rules/time";

import { useSession } from "../../hooks/useSession";
import { downloadCharges } from "../../lib/charges";
import { FormDrawer } from "../form/FormDrawer";
import { NumberField } from "../form/inputFields";
const formSchema = z.object({ dayCount: z.int().min(0).max(3650) });

/** Downloads the charges to hand over for recovery. */
export function UnpaidExportButton(): ReactNode {
  const { timeZone } = useSession().operator;
  const [isOpen, drawer] = useDisclosure();

  function downloadUnpaidCharges({ dayCount }: z.infer<typeof formSchema>): Promise<void> {
    const to = addCalendarDays(getLocalDay(Date.now(), timeZone), -dayCount);
    return downloadCharges({ condition: "recoverable", to });
  }

  return (
    <>
      <Button variant="default" leftSection={<Send size={18} aria-hidden />} onClick={drawer.open}>
        Hand over
      </Button>
      {isOpen && (
        <FormDrawer
          title="Hand over unpaid charges"
          submitLabel="Download"
          schema={formSchema}
          defaultValues={{ dayCount: DEFAULT_PAYMENT_DAYS }}
          saveValues={downloadUnpaidCharges}
          onSaved={drawer.close}
          onClose={drawer.close}
        >
          <NumberField
            name="dayCount"
            label="Unpaid after (days)"
            description="The file lists each charge of at least this age that is still unpaid and has no open dispute, with its status and any part payment."
            data-autofocus
          />
        </FormDrawer>
      )}
    </>
  );
}
