import { expect, type Page, test } from "@playwright/test";

import { TEST_LOGINS } from "@dev/seed/staff";

import { goOnDuty, pressButton, signIn } from "./support/phone";

type Tap = [role: "button" | "radio", name: string | RegExp];

const CONTINUE: Tap = ["button", "Continue"];
const VEHICLE_TAPS: Tap[] = [
  ["button", "Volkswagen"],
  ["radio", "Blue"],
];
const EVIDENCE_AND_PRINT_TAPS: Tap[] = [
  ["button", "Take photo"],
  ["button", "Done"],
  ["button", "Issue"],
  ["button", "Print"],
];

interface ChargeInput {
  plate: string;
  vehicleTaps: Tap[];
  violation: RegExp;
}

/** Goes from Home to a printed ticket, and returns the number of taps. */
async function issueAndPrint(page: Page, { plate, vehicleTaps, violation }: ChargeInput) {
  await pressButton(page, "Issue charge");
  await expect(page.getByRole("textbox", { name: "Plate" })).toBeFocused();
  await page.keyboard.type(plate);
  await expect(page.getByText("Checked live just now")).toBeVisible();

  const laterTaps: Tap[] = [
    CONTINUE,
    ...vehicleTaps,
    CONTINUE,
    ["radio", violation],
    CONTINUE,
    ...EVIDENCE_AND_PRINT_TAPS,
  ];
  for (const [role, name] of laterTaps) await page.getByRole(role, { name, exact: true }).click();

  await expect(page.getByRole("switch", { name: "On duty" })).toBeVisible();
  await expect(page.getByText("Ticket printed")).toBeVisible();
  return 1 + laterTaps.length;
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await signIn(page, TEST_LOGINS.Officer);
  await goOnDuty(page);
  await pressButton(page, /None paired/);
  await pressButton(page, "Find printers");
  await pressButton(page, /Zebra ZQ511/);
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /Zebra ZQ511.*Ready/ })).toBeVisible();
});

test("a new plate takes at most 11 taps from Home to a printed ticket", async ({ page }) => {
  const tapCount = await issueAndPrint(page, {
    plate: "TP11NEW",
    vehicleTaps: VEHICLE_TAPS,
    violation: /Paid time expired/,
  });

  expect(tapCount).toBeLessThanOrEqual(11);
});

test("a plate charged before takes at most 9 taps", async ({ page }) => {
  const plate = "TP09RPT";
  await issueAndPrint(page, { plate, vehicleTaps: VEHICLE_TAPS, violation: /Paid time expired/ });

  const tapCount = await issueAndPrint(page, { plate, vehicleTaps: [], violation: /yellow line/ });

  expect(tapCount).toBeLessThanOrEqual(9);
});
