import { Button, Text } from "@mantine/core";
import { capitalize } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { Key, Plus, Slash } from "react-feather";
import { v4 as generateUuid } from "uuid";

import {
  type ApiKey,
  createApiKeyEndpoint,
  listApiKeysEndpoint,
  revokeApiKeyEndpoint,
} from "@shared/schemas/console/apiKeys";
import type { ApiKeyScope } from "@shared/schemas/endpoint";

import { LastDeliveryCell, RejectedItemsCell } from "../components/apiKeys/Deliveries";
import { NewKeyModal } from "../components/apiKeys/NewKeyModal";
import { ArchiveModal } from "../components/collection/ArchiveModal";
import { FormDrawer } from "../components/form/FormDrawer";
import { TextField } from "../components/form/inputFields";
import { MultiSelectField } from "../components/form/MultiSelectField";
import { PageLayout } from "../components/layout/PageLayout";
import { MutedText, TimeCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { ServerTable } from "../components/table/ServerTable";
import { DetailText } from "../components/ui/DetailText";
import { IconButton } from "../components/ui/IconButton";
import { StatusBadge } from "../components/ui/StatusBadge";
import { callEndpoint } from "../lib/api";

const SCOPE_OPTIONS: { value: ApiKeyScope; label: string }[] = [
  { value: "records", label: "Send sessions, permits, flags and disputes" },
  { value: "charges", label: "Read charges and send their payments" },
];

const COLUMNS: Column<ApiKey>[] = [
  {
    header: "Name",
    renderCell: (key) => (
      <DetailText
        title={key.name}
        detail={
          <>
            {key.createdByName}, <TimeCell timestamp={key.createdAt} />
          </>
        }
      />
    ),
  },
  {
    header: "Key",
    renderCell: (key) => (
      <>
        <Text inherit ff="monospace">
          {key.keyPrefix}…
        </Text>
        <MutedText>{capitalize(key.scopes.join(" and "))}</MutedText>
      </>
    ),
  },
  { header: "Last delivery", renderCell: (key) => <LastDeliveryCell {...key} /> },
  { header: "Rejected", renderCell: (key) => <RejectedItemsCell {...key} /> },
  {
    header: "Status",
    renderCell: ({ revokedAt }) =>
      revokedAt ? (
        <StatusBadge tone="muted" label="Revoked" />
      ) : (
        <StatusBadge tone="success" label="Active" />
      ),
  },
];

type OpenDialog =
  | { type: "form"; id: string }
  | { type: "newKey"; key: string }
  | { type: "revoke"; apiKey: ApiKey };

export function ApiKeysPage(): ReactNode {
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  return (
    <PageLayout
      title="API keys"
      description="Let other systems send you records, or collect your charges."
      actions={
        <Button
          leftSection={<Plus size={18} aria-hidden />}
          onClick={() => setDialog({ type: "form", id: generateUuid() })}
        >
          Create key
        </Button>
      }
    >
      <ServerTable
        label="API keys"
        endpoint={listApiKeysEndpoint}
        columns={COLUMNS}
        searchLabel="Search by name"
        emptyState={{
          icon: Key,
          title: "No API keys yet",
          message:
            "Create one key for each system, so that you can revoke it without affecting the others.",
        }}
        renderActions={(apiKey) =>
          !apiKey.revokedAt && (
            <IconButton
              icon={Slash}
              label={`Revoke ${apiKey.name}`}
              onClick={() => setDialog({ type: "revoke", apiKey })}
            />
          )
        }
      />
      {dialog?.type === "form" && (
        <FormDrawer
          title="Create key"
          submitLabel="Create key"
          schema={createApiKeyEndpoint.body}
          defaultValues={{ id: dialog.id, name: "", scopes: ["records"] }}
          saveValues={(body) => callEndpoint(createApiKeyEndpoint, { body })}
          onSaved={({ key }) => setDialog({ type: "newKey", key })}
          onClose={closeDialog}
        >
          <TextField
            name="name"
            label="Name"
            description="The system that will use this key."
            data-autofocus
          />
          <MultiSelectField name="scopes" label="What it can do" options={SCOPE_OPTIONS} />
        </FormDrawer>
      )}
      {dialog?.type === "newKey" && <NewKeyModal apiKey={dialog.key} onClose={closeDialog} />}
      {dialog?.type === "revoke" && (
        <ArchiveModal
          verb="Revoke"
          itemName={dialog.apiKey.name}
          consequence="Requests with this key will be refused from now on. This cannot be undone."
          archiveItem={() =>
            callEndpoint(revokeApiKeyEndpoint, { params: { id: dialog.apiKey.id } })
          }
          onClose={closeDialog}
        />
      )}
    </PageLayout>
  );
}
