/** `1 photo` or `1,200 photos` */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en")} ${count === 1 ? singular : plural}`;
}

/** `Market Square · 80 m · 4 min ago`. Absent parts are omitted. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** `A`, `A and B` or `A, B and C`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  return [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ");
}

/** `80 m` or `1.2 km` */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.round(metres / 10) * 10;
  return roundedMetres < 1000 ? `${roundedMetres} m` : `${(metres / 1000).toFixed(1)} km`;
}

/** `Priya Nair` becomes `PN`. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => Array.from(word)[0]);
  const firstAndLast = initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  return firstAndLast.join("").toUpperCase();
}
