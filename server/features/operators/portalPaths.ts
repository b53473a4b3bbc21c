export function getPortalPath(slug: string): string {
  return `/portal/${slug}`;
}

export function getChargePath(slug: string, chargeId: string): string {
  return `${getPortalPath(slug)}/charges/${chargeId}`;
}
