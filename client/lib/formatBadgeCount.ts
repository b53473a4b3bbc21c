const MAX_BADGE_COUNT = 99;

/** `7`, or `99+` */
export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
