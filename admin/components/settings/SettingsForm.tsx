import { Button, Flex, Group, Paper, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";

import {
  type OperatorDetails,
  operatorSettingsSchema,
  updateOperatorEndpoint,
} from "@shared/schemas/console/operator";

import { SettingsFields } from "./SettingsFields";
import { TicketPreview } from "./TicketPreview";
import { useServerForm } from "../../hooks/useServerForm";
import { useUnsavedChangesBlocker } from "../../hooks/useUnsavedChangesBlocker";
import { callEndpoint } from "../../lib/api";
import { showSuccess } from "../../lib/notifications";
import { DiscardModal } from "../form/DiscardModal";
import { Form } from "../form/Form";
import { ErrorAlert } from "../ui/ErrorAlert";

export function SettingsForm({ operator }: { operator: OperatorDetails }): ReactNode {
  const portalUrl = operator.portalUrl === operator.defaultPortalUrl ? null : operator.portalUrl;
  const { form, submitForm, isSaving, formError } = useServerForm({
    schema: operatorSettingsSchema,
    defaultValues: { ...operator, portalUrl },
    saveValues: (body) => callEndpoint(updateOperatorEndpoint, { body }),
    onSaved: (_operator, values) => {
      form.reset(values);
      showSuccess("Saved your settings");
    },
  });
  const { isDirty } = form.formState;
  const blocker = useUnsavedChangesBlocker(isDirty);

  return (
    <Form form={form} onSubmit={submitForm}>
      <Flex gap="lg" align="flex-start" justify="center" wrap="wrap">
        <Stack flex="1 1 22rem">
          <SettingsFields operator={operator} />
          {isDirty && (
            <Paper
              pos="sticky"
              bottom={16}
              p="sm"
              shadow="lg"
              bd="1px solid var(--primary)"
              style={{ zIndex: 2 }}
            >
              <Stack gap="sm">
                <ErrorAlert error={formError} />
                <Group justify="space-between" pl={8}>
                  <Text fw={600}>Unsaved changes</Text>
                  <Button type="submit" loading={isSaving}>
                    Save
                  </Button>
                </Group>
              </Stack>
            </Paper>
          )}
        </Stack>
        <TicketPreview operator={operator} />
      </Flex>
      {blocker.state === "blocked" && (
        <DiscardModal onDiscard={() => blocker.proceed()} onCancel={() => blocker.reset()} />
      )}
    </Form>
  );
}
