import { sumBy } from "es-toolkit";

import { LONG_SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LENGTH } from "@shared/schemas/auth";

// Anyone can request and guess an account's codes, so no limit here may deny its owner a usable
// code. Once six digits have had all the guesses that are safe, codes are too long to guess.

export const MAX_ACCOUNT_ATTEMPT_COUNT = 50;
export const MAX_CODE_ATTEMPT_COUNT = 5;

/** The remaining attempts of a code are reserved for the network address that requested it. */
const MAX_OTHER_ADDRESS_ATTEMPT_COUNT = 3;

/** The codes of one network address can use only half of the account's attempts. */
const MAX_ADDRESS_ATTEMPT_COUNT = MAX_ACCOUNT_ATTEMPT_COUNT / 2;

/** Beyond either count, a code is emailed only if no earlier one is usable. */
export const MAX_ADDRESS_EMAIL_COUNT = 10;
export const MAX_ACCOUNT_EMAIL_COUNT = 30;

/** One of the account's codes that were valid in the last hour, relative to the current request. */
export interface RecentCode {
  id: string;
  codeHash: string;
  codeLength: number;
  /** The number of incorrect attempts. */
  attemptCount: number;
  /** Whether it is unused, unexpired and for the request's audience. */
  isValid: boolean;
  isFromSameAddress: boolean;
}

function countAttempts(codes: RecentCode[]): number {
  return sumBy(codes, ({ attemptCount }) => attemptCount);
}

/** Returns the one code that an attempt of `codeLength` is compared with. `codes` is newest first. */
export function findUsableCode(codes: RecentCode[], codeLength: number): RecentCode | undefined {
  const candidates = codes.filter((code) => code.isValid && code.codeLength === codeLength);
  const code = candidates.find(({ isFromSameAddress }) => isFromSameAddress) ?? candidates[0];
  if (!code || codeLength === LONG_SIGN_IN_CODE_LENGTH) return code;

  const maxAttemptCount = code.isFromSameAddress
    ? MAX_CODE_ATTEMPT_COUNT
    : MAX_OTHER_ADDRESS_ATTEMPT_COUNT;
  const hasAttemptsLeft =
    code.attemptCount < maxAttemptCount && countAttempts(codes) < MAX_ACCOUNT_ATTEMPT_COUNT;
  return hasAttemptsLeft ? code : undefined;
}

export interface CodePlan {
  codeLength: number;
  /** False when the requester must enter a code that has already been emailed. */
  isNewCode: boolean;
}

export function planCode(codes: RecentCode[]): CodePlan {
  const addressCodes = codes.filter(({ isFromSameAddress }) => isFromSameAddress);
  const needsLongCode =
    countAttempts(codes) >= MAX_ACCOUNT_ATTEMPT_COUNT ||
    countAttempts(addressCodes) >= MAX_ADDRESS_ATTEMPT_COUNT;
  const codeLength = needsLongCode ? LONG_SIGN_IN_CODE_LENGTH : SIGN_IN_CODE_LENGTH;
  const isEmailLimited =
    needsLongCode ||
    codes.length >= MAX_ACCOUNT_EMAIL_COUNT ||
    addressCodes.length >= MAX_ADDRESS_EMAIL_COUNT;
  return { codeLength, isNewCode: !isEmailLimited || !findUsableCode(codes, codeLength) };
}
