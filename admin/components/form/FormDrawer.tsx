import { Button, Drawer } from "@mantine/core";
import { useMounted } from "@mantine/hooks";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { DiscardModal } from "./DiscardModal";
import { Form } from "./Form";
import { useDiscardConfirmation } from "../../hooks/useDiscardConfirmation";
import { useFocusRestoration } from "../../hooks/useFocusRestoration";
import { type ServerFormOptions, useServerForm } from "../../hooks/useServerForm";
import { ButtonRow } from "../ui/ButtonRow";
import { DialogFooter } from "../ui/DialogFooter";
import { ErrorAlert } from "../ui/ErrorAlert";

interface FormDrawerProps<Values, Result> extends ServerFormOptions<Values, Result> {
  title: string;
  submitLabel: string;
  closeLabel?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a side panel, open while it is mounted. It asks before it discards input. */
export function FormDrawer<Values extends FieldValues, Result>({
  title,
  submitLabel,
  closeLabel = "Cancel",
  onClose,
  children,
  ...formOptions
}: FormDrawerProps<Values, Result>): ReactNode {
  useFocusRestoration();
  const { form, submitForm, isSaving, formError } = useServerForm(formOptions);
  const { isConfirming, requestClose, confirmDiscard, cancelDiscard } = useDiscardConfirmation(
    form.formState.isDirty,
    onClose,
  );
  // The drawer slides in only if its first render is closed.
  const isOpen = useMounted();

  return (
    <Drawer opened={isOpen} title={title} onClose={requestClose} closeOnEscape={!isConfirming}>
      <Form form={form} onSubmit={submitForm}>
        {children}
        <DialogFooter>
          <ErrorAlert error={formError} />
          <ButtonRow>
            <Button variant="default" onClick={requestClose}>
              {closeLabel}
            </Button>
            <Button type="submit" loading={isSaving}>
              {submitLabel}
            </Button>
          </ButtonRow>
        </DialogFooter>
      </Form>
      {isConfirming && <DiscardModal onDiscard={confirmDiscard} onCancel={cancelDiscard} />}
    </Drawer>
  );
}
