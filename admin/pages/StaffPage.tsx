import { Group } from "@mantine/core";
import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { Users, UserX } from "react-feather";

import { ROLES, type User } from "@shared/schemas/accounts";
import { userEndpoints } from "@shared/schemas/console/users";

import { CollectionPage } from "../components/collection/CollectionPage";
import { SelectField, SwitchField, TextField } from "../components/form/inputFields";
import { ZonesField } from "../components/form/zoneFields";
import { MutedText, ZonesCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { BreakableText } from "../components/ui/BreakableText";
import { DetailText } from "../components/ui/DetailText";
import { InitialsAvatar } from "../components/ui/InitialsAvatar";
import { StatusBadge } from "../components/ui/StatusBadge";

const ROLE_OPTIONS = ROLES.map((role) => ({ value: role, label: capitalize(role) }));

function renderName({ name, email }: User): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap">
      <InitialsAvatar name={name} />
      <DetailText title={name} detail={<BreakableText text={email} />} />
    </Group>
  );
}

function renderAccess({ active, role, isAdministrator }: User): ReactNode {
  if (!active) return <StatusBadge tone="muted" label="Deactivated" />;
  if (!role && !isAdministrator) return <StatusBadge tone="warning" label="No role" />;
  return (
    <Group gap={6}>
      {role && <StatusBadge tone="primary" label={capitalize(role)} />}
      {isAdministrator && <StatusBadge tone="success" label="Administrator" />}
    </Group>
  );
}

function renderZones({ role, zoneIds }: User): ReactNode {
  if (role === null) return <MutedText>Does not use the app</MutedText>;
  if (role === "supervisor") return "All zones";
  if (zoneIds.length === 0) return <StatusBadge tone="warning" label="No zones assigned" />;
  return <ZonesCell zoneIds={zoneIds} />;
}

const COLUMNS: Column<User>[] = [
  { header: "Name", renderCell: renderName },
  { header: "Access", renderCell: renderAccess },
  { header: "Zones", renderCell: renderZones },
];

function renderFields(user: User | undefined): ReactNode {
  return (
    <>
      <TextField name="name" label="Name" data-autofocus />
      <TextField
        name="email"
        label="Email"
        type="email"
        description="Their invitation and sign-in codes go here."
      />
      <SelectField
        name="role"
        label="Role"
        description="Only people with a role can use the phone app."
        placeholder="No role"
        searchable={false}
        allowDeselect
        clearable
        data={ROLE_OPTIONS}
      />
      <ZonesField description="Officers see only these. Supervisors see every zone." />
      <SwitchField
        name="isAdministrator"
        label="Administrator"
        description="Can use this console."
      />
      {user && <SwitchField name="active" label="Active" description="Can sign in." />}
    </>
  );
}

export function StaffPage(): ReactNode {
  return (
    <CollectionPage
      title="Staff"
      description="Everyone who can use the phone app or this console."
      endpoints={userEndpoints}
      importEntity="staff"
      columns={COLUMNS}
      searchLabel="Search by name or email"
      emptyState={{
        icon: Users,
        title: "No staff yet",
        message: "Invite your officers and supervisors by email.",
      }}
      addLabel="Invite staff"
      addedVerb="Emailed an invitation to"
      describeItem={(user) => user.name}
      getNewValues={() => ({
        name: "",
        email: "",
        role: "officer" as const,
        zoneIds: [],
        isAdministrator: false,
      })}
      renderFields={renderFields}
      canArchive={(user) => user.active}
      archiveAction={{
        verb: "Deactivate",
        icon: UserX,
        consequence:
          "They will be signed out at once. Their records are kept. To reactivate them, edit them and turn on Active; work still on their phone then syncs.",
      }}
    />
  );
}
