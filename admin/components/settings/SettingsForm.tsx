import { Button, Flex, Group, Stack, Text } from "@mantine/core";
import type { ReactNode } from "react";

import {
  type OperatorDetails,
  type OperatorSettings,
  operatorSettingsSchema,
  updateOperatorEndpoint,
} from "@shared/schemas/console/operator";

import { SettingsFields } from "./SettingsFields";
import { TicketPreview } from "./TicketPreview";
import { useServerForm } from "../../hooks/useServerForm";
import { useUnsavedChanges } from "../../hooks/useUnsavedChanges";
import { callEndpoint } from "../../lib/api";
import { showSuccess } from "../../lib/notifications";
import { Form } from "../form/Form";
import { ActionBar } from "../ui/ActionBar";
import { ErrorAlert } from "../ui/ErrorAlert";

function toSettings(operator: OperatorDetails): OperatorSettings {
  const hasOwnPortal = operator.portalUrl !== operator.defaultPortalUrl;
  return { ...operator, portalUrl: hasOwnPortal ? operator.portalUrl : null };
}

export function SettingsForm({ operator }: { operator: OperatorDetails }): ReactNode {
  const { form, submitForm, isSaving, formError } = useServerForm({
    schema: operatorSettingsSchema,
    defaultValues: toSettings(operator),
    saveValues: (_values, body) => callEndpoint(updateOperatorEndpoint, { body }),
    onSaved: (savedOperator) => {
      // The response includes what other administrators have changed since the form opened.
      form.reset(toSettings(savedOperator));
      showSuccess("Saved your settings");
    },
  });
  const { isDirty } = form.formState;
  useUnsavedChanges(isDirty);

  return (
    <Form form={form} onSubmit={submitForm}>
      <Flex gap="lg" align="flex-start" justify="center" wrap="wrap">
        <Stack flex="1 1 22rem">
          <SettingsFields operator={operator} />
          {isDirty && (
            <ActionBar>
              <Stack gap="sm">
                <ErrorAlert error={formError} />
                <Group justify="space-between" pl={8}>
                  <Text fw={600}>Unsaved changes</Text>
                  <Button type="submit" loading={isSaving}>
                    Save
                  </Button>
                </Group>
              </Stack>
            </ActionBar>
          )}
        </Stack>
        <TicketPreview operator={operator} />
      </Flex>
    </Form>
  );
}
