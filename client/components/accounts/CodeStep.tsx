import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Layout";
import { TextField } from "@/components/ui/TextField";
import { FONT_FAMILIES, SPACE } from "@/constants/theme";
import { useRuntime } from "@/context/RuntimeContext";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { useNow } from "@/hooks/ui/useNow";
import { ApiError, getErrorMessage } from "@/lib/api/errors";
import { SIGN_IN_ERROR_MESSAGES } from "@shared/format/signIn";
import { SECOND_MS } from "@shared/rules/time";
import { SIGN_IN_CODE_LENGTH } from "@shared/schemas/auth";

import { SignInLayout } from "./SignInLayout";

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { auth, toasts } = useRuntime();
  const nowMs = useNow(SECOND_MS);
  const [code, setCode] = useState("");
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const secondsUntilResend = Math.ceil((sentAtMs + RESEND_DELAY_MS - nowMs) / SECOND_MS);
  useHardwareBack(true, onChangeEmail);

  const signIn = useMutation({
    mutationFn: auth.signIn,
    // A full field ignores further digits, and sending a rejected code again uses up an attempt.
    onError: (error) => {
      if (error instanceof ApiError && error.status === 401) setCode("");
    },
  });
  const codeRequest = useMutation({
    mutationFn: auth.requestSignInCode,
    onMutate: signIn.reset,
    onSuccess: () => {
      setCode("");
      setSentAtMs(nowMs);
      toasts.showToast({ tone: "success", message: "New code sent" });
    },
  });
  const error = signIn.error ?? codeRequest.error;

  /** A pasted code can include spaces, so the field has no `maxLength` to truncate it. */
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (signIn.isError) signIn.reset();
    if (codeRequest.isError) codeRequest.reset();
    if (digits !== code && digits.length === SIGN_IN_CODE_LENGTH) {
      signIn.mutate({ email, code: digits });
    }
  }

  return (
    <SignInLayout
      title="Check your email"
      message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}.`}
      footer={
        <Button
          label="Sign in"
          flexGrow={1}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate({ email, code })}
        />
      }
    >
      <TextField
        label="Code"
        value={code}
        onChangeText={changeCode}
        error={error ? getErrorMessage(error, SIGN_IN_ERROR_MESSAGES) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Row justify="space-between" canWrap style={styles.links}>
        <Button label="Change email" variant="plain" size="small" onPress={onChangeEmail} />
        <Button
          label={secondsUntilResend > 0 ? `Resend in ${secondsUntilResend} s` : "Resend code"}
          variant="plain"
          size="small"
          isDisabled={secondsUntilResend > 0}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate(email)}
        />
      </Row>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILIES.plate, fontSize: 28, letterSpacing: 10, textAlign: "center" },
  // Offsets the buttons' padding, so that their labels align with the field.
  links: { marginHorizontal: -SPACE.md },
});
