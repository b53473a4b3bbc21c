import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { CodeStep } from "@/components/accounts/CodeStep";
import { EmailStep } from "@/components/accounts/EmailStep";
import { Banner } from "@/components/ui/Banner";
import { createQueryClient } from "@/lib/api/queryClient";

interface SignInScreenProps {
  hasSessionExpired: boolean;
  hasUnsyncedItems: boolean;
  codeEmail: string | null;
}

export default function SignInScreen({
  hasSessionExpired,
  hasUnsyncedItems,
  codeEmail,
}: SignInScreenProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [{ email, isCodeSent }, setProgress] = useState({
    email: codeEmail ?? "",
    isCodeSent: codeEmail !== null,
  });

  return (
    <QueryClientProvider client={queryClient}>
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={(sentEmail) => setProgress({ email: sentEmail, isCodeSent: true })}
        >
          {hasSessionExpired && (
            <Banner
              tone="primary"
              icon="log-in"
              title="Your session has ended"
              message="Sign in again to carry on."
            />
          )}
          {hasUnsyncedItems && (
            <Banner
              tone="warning"
              icon="upload-cloud"
              title="This phone holds unsynced work"
              message="It is safe, and syncs when the person who recorded it signs in."
            />
          )}
        </EmailStep>
      )}
    </QueryClientProvider>
  );
}
