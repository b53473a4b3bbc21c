import { Button, Stack, Text, Title } from "@mantine/core";
import type { ReactNode } from "react";

import { startConsoleSignInEndpoint } from "@shared/schemas/console/auth";

import { useServerForm } from "../../hooks/useServerForm";
import { type CodeRequest, requestSignInCode } from "../../lib/session";
import { Form } from "../form/Form";
import { TextField } from "../form/inputFields";
import { ErrorAlert } from "../ui/ErrorAlert";

interface EmailFormProps {
  isSessionExpired: boolean;
  onCodeSent: (codeRequest: CodeRequest) => void;
}

export function EmailForm({ isSessionExpired, onCodeSent }: EmailFormProps): ReactNode {
  const { form, submitForm, isSaving, formError } = useServerForm({
    schema: startConsoleSignInEndpoint.body,
    defaultValues: { email: "" },
    saveValues: ({ email }) => requestSignInCode(email),
    onSaved: (codeRequest) => onCodeSent(codeRequest),
  });

  return (
    <Form form={form} onSubmit={submitForm}>
      <Stack gap={4}>
        <Title>Sign in</Title>
        <Text c="dimmed">
          {isSessionExpired
            ? "Your session has ended. Sign in again here to carry on where you left off."
            : "Enter your work email and we will send you a code."}
        </Text>
      </Stack>
      <TextField name="email" label="Email" type="email" autoComplete="email" autoFocus />
      <ErrorAlert error={formError} />
      <Button type="submit" loading={isSaving}>
        Continue
      </Button>
    </Form>
  );
}
