import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useRuntime } from "@/context/RuntimeContext";
import { getErrorMessage } from "@/lib/api/errors";
import { SIGN_IN_ERROR_MESSAGES } from "@shared/format/signIn";
import { emailSchema } from "@shared/schemas/common";

import { SignInLayout } from "./SignInLayout";

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  /** Notices that follow the field. */
  children: ReactNode;
}

export function EmailStep({ initialEmail, onCodeSent, children }: EmailStepProps): ReactNode {
  const { auth } = useRuntime();
  const [emailText, setEmailText] = useState(initialEmail);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = emailSchema.safeParse(emailText);
  const codeRequest = useMutation({
    mutationFn: auth.requestSignInCode,
    onSuccess: (_result, sentEmail) => onCodeSent(sentEmail),
  });

  const validationMessage = hasSubmitted ? email.error?.issues[0]?.message : undefined;
  const errorMessage = codeRequest.error
    ? getErrorMessage(codeRequest.error, SIGN_IN_ERROR_MESSAGES)
    : validationMessage;

  function changeEmail(text: string): void {
    setEmailText(text);
    if (codeRequest.isError) codeRequest.reset();
  }

  function submitEmail(): void {
    setHasSubmitted(true);
    if (email.success && !codeRequest.isPending) codeRequest.mutate(email.data);
  }

  return (
    <SignInLayout
      title="Sign in"
      message="We'll send a code to your work email."
      footer={
        <Button
          label="Continue"
          trailingIcon="arrow-right"
          flexGrow={1}
          isLoading={codeRequest.isPending}
          onPress={submitEmail}
        />
      }
    >
      <TextField
        label="Email"
        icon="mail"
        value={emailText}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        error={errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      {children}
    </SignInLayout>
  );
}
