import { Button, Group, Stack } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { Mail, Trash2 } from "react-feather";

import {
  discardEmailEndpoint,
  type EmailStatus,
  listEmailsEndpoint,
  type QueuedEmail,
  resendEmailEndpoint,
} from "@shared/schemas/console/emails";

import { ArchiveModal } from "../components/collection/ArchiveModal";
import { PageLayout } from "../components/layout/PageLayout";
import { MutedText, TimeCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { ServerTable } from "../components/table/ServerTable";
import { DetailText } from "../components/ui/DetailText";
import { IconButton } from "../components/ui/IconButton";
import { StatusBadge } from "../components/ui/StatusBadge";
import { callEndpoint } from "../lib/api";
import { showError, showSuccess } from "../lib/notifications";
import type { Tone } from "../theme/theme";

const STATUS_BADGES: Record<EmailStatus, { tone: Tone; label: string }> = {
  failed: { tone: "danger", label: "Failed" },
  retrying: { tone: "warning", label: "Retrying" },
  pending: { tone: "primary", label: "Sending" },
  sent: { tone: "success", label: "Sent" },
};

const COLUMNS: Column<QueuedEmail>[] = [
  {
    header: "Email",
    width: "40%",
    renderCell: (email) => <DetailText title={email.recipient} detail={email.subject} />,
  },
  {
    header: "Status",
    renderCell: ({ status, lastError }) => (
      <Stack gap={2}>
        <StatusBadge {...STATUS_BADGES[status]} />
        {lastError && <MutedText>{lastError}</MutedText>}
      </Stack>
    ),
  },
  { header: "Created", renderCell: (email) => <TimeCell timestamp={email.createdAt} /> },
];

function FailedEmailActions({ email }: { email: QueuedEmail }): ReactNode {
  const [isDiscarding, setIsDiscarding] = useState(false);
  const input = { params: { id: email.id } };
  const { mutate, isPending } = useMutation({
    mutationFn: () => callEndpoint(resendEmailEndpoint, input),
    onSuccess: () => showSuccess(`Sending again to ${email.recipient}`),
    onError: showError,
  });

  return (
    <Group gap={4} py="xs" wrap="nowrap">
      <Button variant="default" size="sm" h={44} loading={isPending} onClick={() => mutate()}>
        Send again
      </Button>
      <IconButton
        icon={Trash2}
        label={`Discard the email to ${email.recipient}`}
        onClick={() => setIsDiscarding(true)}
      />
      {isDiscarding && (
        <ArchiveModal
          verb="Discard"
          itemName="this email"
          consequence={`It will never be sent to ${email.recipient}.`}
          archiveItem={() => callEndpoint(discardEmailEndpoint, input)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Group>
  );
}

export function EmailsPage(): ReactNode {
  return (
    <PageLayout
      title="Emails"
      description="Emails to your staff and to motorists. One that can't be sent is retried for about a day."
    >
      <ServerTable
        label="Emails"
        endpoint={listEmailsEndpoint}
        columns={COLUMNS}
        searchLabel="Search by address or subject"
        renderActions={(email) => email.lastError && <FailedEmailActions email={email} />}
        emptyState={{
          icon: Mail,
          title: "No emails yet",
          message:
            "Invitations and dispute decisions are listed here, with whether they were sent.",
        }}
      />
    </PageLayout>
  );
}
