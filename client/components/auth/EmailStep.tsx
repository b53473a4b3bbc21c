import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import { useRuntime } from "@/context/RuntimeContext";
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

  function submitEmail(): void {
    setHasSubmitted(true);
    if (email.success && !codeRequest.isPending) codeRequest.mutate(email.data);
  }

  return (
    <SignInLayout
      title="Sign in"
      message="We'll send a code to your work email."
      error={codeRequest.error}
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
        onChangeText={setEmailText}
        onSubmitEditing={submitEmail}
        error={hasSubmitted ? email.error?.issues[0]?.message : undefined}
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
