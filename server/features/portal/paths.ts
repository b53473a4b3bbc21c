export function getPortalPath(operatorId: string): string {
  return `/portal/${operatorId}`;
}

export function getChargePath(operatorId: string, chargeId: string): string {
  return `${getPortalPath(operatorId)}/charges/${chargeId}`;
}
