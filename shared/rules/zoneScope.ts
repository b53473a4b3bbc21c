/** `scopeZoneIds` is null for a supervisor, who has every zone. */
export function isZoneInScope(scopeZoneIds: string[] | null, zoneId: string): boolean {
  return scopeZoneIds?.includes(zoneId) ?? true;
}
