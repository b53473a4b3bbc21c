import { type ReactNode, useState } from "react";
import { useStore } from "zustand";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Layout";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { useRuntime } from "@/context/RuntimeContext";
import { useSession } from "@/context/SessionContext";
import { useSyncNotices } from "@/hooks/sync/useSyncNotices";
import { useAction } from "@/hooks/ui/useAction";
import { selectUnfinishedDraft } from "@/lib/issue/draftStore";
import { endShiftAndSignOut } from "@/lib/session/signOut";
import { listUnsyncedWork } from "@/lib/session/unsyncedWork";
import type { ConfirmationRequest } from "@/services/system";
import { formatCount } from "@shared/format/text";

const DELETION_QUESTION: ConfirmationRequest = {
  title: "Delete unsynced work?",
  message:
    "The office will never receive it, even a charge whose ticket you have printed. This can't be undone.",
  confirmLabel: "Delete and sign out",
  cancelLabel: "Don't delete",
  isDestructive: true,
};

function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const session = useSession();
  const { auth, services } = useRuntime();
  const isOnDuty = useStore(session.shift, (state) => state.shift !== null);
  const noticeCount = useSyncNotices().length;
  const work = listUnsyncedWork(
    useStore(session.outbox),
    useStore(session.draft, selectUnfinishedDraft),
  );
  const hasWork = work.length > 0;

  const [signOut, isSigningOut] = useAction(() => endShiftAndSignOut(session, auth));
  const [deleteAndSignOut, isDeleting] = useAction(async () => {
    if (!(await services.dialogs.askConfirmation(DELETION_QUESTION))) return;
    await endShiftAndSignOut(session, auth, { deletesUnsyncedWork: true });
  });

  return (
    <Sheet onClose={onClose}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {isOnDuty ? "Sign out and end your shift?" : "Sign out?"}
        </Text>
        <Text colour="foregroundMuted">
          {hasWork && "Work that you keep syncs when you next sign in on this phone. "}
          You will need signal and a new code to sign in again.
        </Text>
      </Column>
      {noticeCount > 0 && (
        <Banner
          tone="warning"
          icon="bell"
          title={`${formatCount(noticeCount, "unread update")} in Sync status`}
        />
      )}
      {hasWork && (
        <Section title="Not synced yet">
          {work.map(({ title, count, detail }) => (
            <ListRow
              key={title}
              icon="upload-cloud"
              tone="warning"
              title={count > 1 ? `${title} × ${count}` : title}
              subtitle={detail}
            />
          ))}
        </Section>
      )}
      <Column gap="sm">
        <Button
          label={hasWork ? "Keep work and sign out" : "Sign out now"}
          isDisabled={isDeleting}
          isLoading={isSigningOut}
          onPress={signOut}
        />
        {hasWork && (
          <Button
            label="Delete work and sign out"
            variant="danger"
            isDisabled={isSigningOut}
            isLoading={isDeleting}
            onPress={deleteAndSignOut}
          />
        )}
        <Button
          label="Stay signed in"
          variant="plain"
          isDisabled={isSigningOut || isDeleting}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}

export function SignOutButton(): ReactNode {
  const { outbox } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    void outbox.flushOutbox();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button label="Sign out" icon="log-out" variant="danger" onPress={openSheet} />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
