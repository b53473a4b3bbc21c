import { expect, test } from "@playwright/test";

import { TEST_LOGINS } from "@dev/seed/staff";

import { issueAndPrint, pairPrinter } from "./support/issuing";
import { goOnDuty, signIn } from "./support/phone";

const plate = "TP11NEW";

// The second test charges the plate that the first has charged.
test.describe.configure({ mode: "serial" });

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await signIn(page, TEST_LOGINS.Officer);
  await goOnDuty(page);
  await pairPrinter(page);
});

test("a new plate takes at most 11 taps from Home to a printed ticket", async ({ page }) => {
  const tapCount = await issueAndPrint(page, { plate, violation: /yellow line/ });

  expect(tapCount).toBeLessThanOrEqual(11);
});

test("a plate charged before takes at most 9 taps", async ({ page }) => {
  const violation = /Paid time expired/;

  const tapCount = await issueAndPrint(page, { plate, violation, wasChargedBefore: true });

  expect(tapCount).toBeLessThanOrEqual(9);
});
