import { Button, Drawer, Group } from "@mantine/core";
import { useDisclosure, useMounted } from "@mantine/hooks";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { DiscardModal } from "./DiscardModal";
import { Form } from "./Form";
import { useFocusRestoration } from "../../hooks/useFocusRestoration";
import { type ServerFormOptions, useServerForm } from "../../hooks/useServerForm";
import { DialogFooter } from "../ui/DialogFooter";
import { ErrorAlert } from "../ui/ErrorAlert";

interface FormDrawerProps<Values, Result> extends ServerFormOptions<Values, Result> {
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a side panel, open while it is mounted. It asks before it discards input. */
export function FormDrawer<Values extends FieldValues, Result>({
  title,
  submitLabel,
  onClose,
  children,
  ...formOptions
}: FormDrawerProps<Values, Result>): ReactNode {
  useFocusRestoration();
  const { form, submitForm, isSaving, formError } = useServerForm(formOptions);
  const [isConfirmingDiscard, discardConfirmation] = useDisclosure();
  const requestClose = form.formState.isDirty ? discardConfirmation.open : onClose;
  // The drawer slides in only if its first render is closed.
  const isOpen = useMounted();

  return (
    <Drawer
      opened={isOpen}
      title={title}
      onClose={requestClose}
      closeOnEscape={!isConfirmingDiscard}
    >
      <Form form={form} onSubmit={submitForm}>
        {children}
        <DialogFooter>
          <ErrorAlert error={formError} />
          <Group justify="flex-end" gap="xs">
            <Button variant="default" onClick={requestClose}>
              Cancel
            </Button>
            <Button type="submit" loading={isSaving}>
              {submitLabel}
            </Button>
          </Group>
        </DialogFooter>
      </Form>
      {isConfirmingDiscard && (
        <DiscardModal onDiscard={onClose} onCancel={discardConfirmation.close} />
      )}
    </Drawer>
  );
}
