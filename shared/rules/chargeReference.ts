const CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
export const REFERENCE_LENGTH = 10;

/** Encodes the last 50 bits of `chargeId`, which are random in a version 4 UUID. */
export function getChargeReference(chargeId: string): string {
  const last52Bits = Number.parseInt(chargeId.replaceAll("-", "").slice(-13), 16);
  const base32Digits = last52Bits
    .toString(32)
    .padStart(REFERENCE_LENGTH, "0")
    .slice(-REFERENCE_LENGTH);
  return Array.from(base32Digits, (digit) => CROCKFORD_ALPHABET[Number.parseInt(digit, 32)]).join(
    "",
  );
}

/** `7QK4M2XD9B` becomes `7QK4M-2XD9B`. */
export function formatReference(reference: string): string {
  return `${reference.slice(0, 5)}-${reference.slice(5)}`;
}

/** Converts a typed reference to its stored form. Crockford base32 reads O as 0, and I and L as 1. */
export function normaliseReference(reference: string): string {
  return reference.toUpperCase().replace(/[\s-]/g, "").replaceAll("O", "0").replace(/[IL]/g, "1");
}
