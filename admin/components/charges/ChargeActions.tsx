import { Button, Group } from "@mantine/core";
import { type ComponentType, type ReactNode, useState } from "react";
import { CreditCard, Edit3, type Icon, MessageSquare, XCircle } from "react-feather";
import { v4 as generateUuid } from "uuid";

import { isActive } from "@shared/rules/chargeState";
import type { User } from "@shared/schemas/accounts";
import type { Charge } from "@shared/schemas/charges";
import type { ChargeEvidence } from "@shared/schemas/console/charges";

import { CancellationForm, type ChargeFormProps, NoteForm, PaymentForm } from "./chargeForms";
import { DisputeForm } from "./DisputeForm";
import { useSession } from "../../hooks/useSession";
import { showSuccess } from "../../lib/notifications";
interface ChargeAction {
  label: string;
  icon: Icon;
  Form: ComponentType<ChargeFormProps>;
  successMessage: string;
  isAvailable: (charge: Charge, user: User) => boolean;
}

/** The first available action is the main one. */
const ACTIONS: ChargeAction[] = [
  {
    label: "Decide dispute",
    icon: MessageSquare,
    Form: DisputeForm,
    successMessage: "Saved your decision",
    isAvailable: ({ dispute }, { role }) => dispute?.status === "open" && role === "supervisor",
  },
  {
    label: "Record payment",
    icon: CreditCard,
    Form: PaymentForm,
    successMessage: "Recorded the payment",
    isAvailable: ({ kind }) => kind === "charge",
  },
  {
    label: "Add note",
    icon: Edit3,
    Form: NoteForm,
    successMessage: "Added your note",
    isAvailable: () => true,
  },
  {
    label: "Cancel charge",
    icon: XCircle,
    Form: CancellationForm,
    successMessage: "Cancelled the charge",
    isAvailable: isActive,
  },
];

export function ChargeActions({ evidence }: { evidence: ChargeEvidence }): ReactNode {
  const { user } = useSession();
  const [openAction, setOpenAction] = useState<ChargeAction & { id: string }>();
  const closeForm = (): void => setOpenAction(undefined);

  return (
    <Group gap="xs">
      {ACTIONS.filter(({ isAvailable }) => isAvailable(evidence.charge, user)).map(
        (action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? "filled" : "default"}
            leftSection={<action.icon size={18} aria-hidden />}
            onClick={() => setOpenAction({ ...action, id: generateUuid() })}
          >
            {action.label}
          </Button>
        ),
      )}
      {openAction && (
        <openAction.Form
          evidence={evidence}
          id={openAction.id}
          onSaved={() => {
            closeForm();
            showSuccess(openAction.successMessage);
          }}
          onClose={closeForm}
        />
      )}
    </Group>
  );
}
