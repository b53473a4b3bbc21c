import { Button, Group, Stack, Text, Title } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { USE_EMAILED_CODE_MESSAGE } from "@shared/format/signIn";
import { verifyConsoleSignInEndpoint } from "@shared/schemas/console/auth";

import { useServerForm } from "../../hooks/useServerForm";
import { callEndpoint } from "../../lib/api";
import { showError, showSuccess } from "../../lib/notifications";
import { type CodeRequest, requestSignInCode } from "../../lib/session";
import { Form } from "../form/Form";
import { TextField } from "../form/inputFields";
import { ErrorAlert } from "../ui/ErrorAlert";

interface CodeFormProps {
  codeRequest: CodeRequest;
  onCodeSent: (codeRequest: CodeRequest) => void;
  onBack: () => void;
}

export function CodeForm({
  codeRequest: { email, codeLength },
  onCodeSent,
  onBack,
}: CodeFormProps): ReactNode {
  const { form, submitForm, isSaving, formError } = useServerForm({
    schema: verifyConsoleSignInEndpoint.body,
    defaultValues: { email, code: "" },
    saveValues: (body) => callEndpoint(verifyConsoleSignInEndpoint, { body }),
  });
  const resend = useMutation({
    mutationFn: () => requestSignInCode(email),
    onSuccess: (codeRequest) => {
      onCodeSent(codeRequest);
      showSuccess(codeRequest.isLimited ? USE_EMAILED_CODE_MESSAGE : "We sent you a new code");
    },
    onError: showError,
  });

  return (
    <Form form={form} onSubmit={submitForm}>
      <Stack gap={4}>
        <Title>Check your email</Title>
        <Text c="dimmed">
          We sent a {codeLength}-digit code to {email}.
        </Text>
      </Stack>
      <TextField
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorAlert error={formError} />
      <Button type="submit" loading={isSaving}>
        Sign in
      </Button>
      <Group justify="space-around" gap={0}>
        <Button variant="subtle" size="sm" px={8} onClick={onBack}>
          Use another email
        </Button>
        <Button
          variant="subtle"
          size="sm"
          px={8}
          loading={resend.isPending}
          onClick={() => resend.mutate()}
        >
          Send a new code
        </Button>
      </Group>
    </Form>
  );
}
