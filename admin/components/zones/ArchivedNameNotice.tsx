import { Alert, Button, Stack } from "@mantine/core";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Archive } from "react-feather";
import { useWatch } from "react-hook-form";

import { zoneEndpoints } from "@shared/schemas/console/zones";

import { useSession } from "../../hooks/useSession";
import { callEndpoint } from "../../lib/api";
import { showSuccess } from "../../lib/notifications";
import { ErrorAlert } from "../ui/ErrorAlert";

/** Offers to restore the archived zone that has the name in a new zone's form. */
export function ArchivedNameNotice({ onRestored }: { onRestored: () => void }): ReactNode {
  const typedName = useWatch<{ name: string }>({ name: "name" }).trim().toLowerCase();
  const matchingZones = useSession().zones.filter(({ name }) => name.toLowerCase() === typedName);
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ id }: { id: string; name: string }) =>
      callEndpoint(zoneEndpoints.restore, { body: { ids: [id] } }),
    onSuccess: (_result, { name }) => {
      showSuccess(`Restored ${name}`);
      onRestored();
    },
  });

  const [zone] = matchingZones;
  if (!zone || matchingZones.some(({ isArchived }) => !isArchived)) return null;
  return (
    <Alert
      color="warning"
      icon={<Archive aria-hidden />}
      title="You archived a zone with this name"
    >
      <Stack gap="sm" align="flex-start">
        Its permits and officers will not carry over to a new zone. To keep them, restore it and
        then edit it.
        <ErrorAlert error={error} />
        <Button variant="default" size="sm" loading={isPending} onClick={() => mutate(zone)}>
          Restore it instead
        </Button>
      </Stack>
    </Alert>
  );
}
