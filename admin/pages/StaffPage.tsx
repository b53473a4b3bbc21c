import { Anchor, Group, Stack } from "@mantine/core";
import { capitalize } from "es-toolkit";
import type { ReactNode } from "react";
import { UserCheck, Users, UserX } from "react-feather";
import { Link } from "react-router";

import { needsInvitation } from "@shared/rules/invitation";
import type { User } from "@shared/schemas/accounts";
import { type ConsoleUser, userEndpoints } from "@shared/schemas/console/users";

import { CollectionPage } from "../components/collection/CollectionPage";
import { SwitchField, TextField } from "../components/form/inputFields";
import { RoleField } from "../components/form/RoleField";
import { ZonesField } from "../components/form/zoneFields";
import { MutedText, ZonesCell } from "../components/table/cells";
import type { Column } from "../components/table/ItemTable";
import { BreakableText } from "../components/ui/BreakableText";
import { DetailText } from "../components/ui/DetailText";
import { InitialsAvatar } from "../components/ui/InitialsAvatar";
import { StatusBadge } from "../components/ui/StatusBadge";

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

function renderInvitation({ active, hasSignedIn, invitationStatus }: ConsoleUser): ReactNode {
  if (!active || invitationStatus === null) return null;
  if (invitationStatus === "pending") return <MutedText>Sending invitation</MutedText>;
  if (invitationStatus === "sent") return !hasSignedIn && <MutedText>Invitation emailed</MutedText>;
  return (
    <Anchor component={Link} to="/emails" inherit c="danger" underline="always">
      Invitation not sent
    </Anchor>
  );
}

function describeInvitation(user: User, previousUser: User | undefined): string | undefined {
  if (needsInvitation(user, previousUser)) return "We are sending their invitation.";
  return previousUser ? undefined : "They have no access yet, so they were not invited.";
}

function renderZones({ role, zoneIds }: User): ReactNode {
  if (role === null) return <MutedText>Does not use the app</MutedText>;
  if (role === "supervisor") return "All zones";
  if (zoneIds.length === 0) return <StatusBadge tone="warning" label="No zones assigned" />;
  return <ZonesCell zoneIds={zoneIds} />;
}

const COLUMNS: Column<ConsoleUser>[] = [
  { header: "Name", renderCell: renderName },
  {
    header: "Access",
    renderCell: (user) => (
      <Stack gap={2} align="flex-start">
        {renderAccess(user)}
        {renderInvitation(user)}
      </Stack>
    ),
  },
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
      <RoleField />
      {user && (
        <TextField
          name="officerNumber"
          label="Officer number"
          description="Printed on their tickets in place of a name."
        />
      )}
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
      describeSideEffect={describeInvitation}
      describeItem={(user) => user.name}
      getNewValues={() => ({
        name: "",
        email: "",
        role: "officer" as const,
        zoneIds: [],
        isAdministrator: false,
      })}
      renderFields={renderFields}
      isArchived={(user) => !user.active}
      canEditArchived
      archiveAction={{
        verb: "Deactivate",
        icon: UserX,
        pastVerb: "Deactivated",
        consequence:
          "They will be signed out at once. Their records are kept, and you can reactivate them.",
      }}
      restoreAction={{
        verb: "Reactivate",
        pastVerb: "Reactivated",
        icon: UserCheck,
        consequence:
          "They will be invited to sign in again, and work still on their phone then syncs.",
      }}
    />
  );
}
