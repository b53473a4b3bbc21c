import { expect, type Page } from "@playwright/test";

import { pressButton } from "./phone";

type Tap = [role: "button" | "radio", name: string | RegExp];

const CONTINUE: Tap = ["button", "Continue"];
const VEHICLE_TAPS: Tap[] = [
  ["button", "Volkswagen"],
  ["radio", "Blue"],
];
const PHOTO_TAPS: Tap[] = [
  ["button", "Take photo"],
  ["button", "Done"],
];
const ISSUE_AND_PRINT_TAPS: Tap[] = [
  ["button", "Issue"],
  ["button", "Print"],
];

interface ChargeInput {
  plate: string;
  violation: RegExp;
  /** The make and colour are then prefilled. */
  wasChargedBefore?: boolean;
  hasServicePhoto?: boolean;
}

async function performTaps(page: Page, taps: Tap[]): Promise<void> {
  for (const [role, name] of taps) await page.getByRole(role, { name, exact: true }).click();
}

export async function pairPrinter(page: Page): Promise<void> {
  await pressButton(page, /None paired/);
  await pressButton(page, "Find printers");
  await pressButton(page, /Zebra ZQ511/);
  await pressButton(page, "Back");
  await expect(page.getByRole("button", { name: /Zebra ZQ511.*Ready/ })).toBeVisible();
}

/** Goes from Home to a printed ticket, and returns the number of taps. */
export async function issueAndPrint(
  page: Page,
  { plate, violation, wasChargedBefore, hasServicePhoto = false }: ChargeInput,
): Promise<number> {
  await pressButton(page, "Issue charge");
  await expect(page.getByRole("textbox", { name: "Plate" })).toBeFocused();
  await page.keyboard.type(plate);
  await expect(page.getByText("Checked live just now")).toBeVisible();

  const laterTaps: Tap[] = [
    CONTINUE,
    ...(wasChargedBefore ? [] : VEHICLE_TAPS),
    CONTINUE,
    ["radio", violation],
    CONTINUE,
    ...PHOTO_TAPS,
    ...ISSUE_AND_PRINT_TAPS,
  ];
  await performTaps(page, laterTaps);

  await expect(page.getByRole("heading", { name: "Ticket printed" })).toBeVisible();
  await finishService(page, { hasPhoto: hasServicePhoto });
  return 1 + laterTaps.length;
}

/** Goes from a vehicle for which Patrol has stopped to a printed ticket, and counts the taps. */
export async function chargeStoppedVehicle(page: Page, violation: RegExp): Promise<number> {
  const taps: Tap[] = [
    ["button", "Charge"],
    ...VEHICLE_TAPS,
    CONTINUE,
    ["radio", violation],
    CONTINUE,
    ...ISSUE_AND_PRINT_TAPS,
  ];
  await performTaps(page, taps);
  return taps.length;
}

/** Goes from a printed ticket back to the screen that started the charge, and counts the taps. */
export async function finishService(
  page: Page,
  { hasPhoto }: { hasPhoto: boolean },
): Promise<number> {
  const taps: Tap[] = hasPhoto
    ? [
        ["button", /^On the windscreen/],
        ["button", "Take photo"],
      ]
    : [["button", "Later"]];
  await performTaps(page, taps);
  return taps.length;
}
