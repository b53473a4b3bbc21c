import type { UserValues } from "../schemas/console/users";

type Access = Pick<UserValues, "email" | "role" | "isAdministrator" | "active">;

function canUsePhone({ active = true, role }: Access): boolean {
  return active && role !== null;
}

function canUseConsole({ active = true, isAdministrator = false }: Access): boolean {
  return active && isAdministrator;
}

/** Whether the email of `user` can sign in to a client that it could not with `previousUser`. */
export function needsInvitation(user: Access, previousUser?: Access): boolean {
  const isKnownEmail = previousUser?.email === user.email;
  return [canUsePhone, canUseConsole].some(
    (canUseClient) => canUseClient(user) && !(isKnownEmail && canUseClient(previousUser)),
  );
}
