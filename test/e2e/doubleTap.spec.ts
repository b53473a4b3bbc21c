import { expect, type Page, test } from "@playwright/test";

import { TEST_LOGINS } from "@dev/seed/staff";

import { goOnDuty, pressButton, signIn } from "./support/phone";

// The second tap must land during the first one's transition.
test.use({ contextOptions: { reducedMotion: "no-preference" } });

/** Long enough for the first tap's result to render under the second. */
const TAP_GAP_MS = 150;

async function doubleTapButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).dblclick({ delay: TAP_GAP_MS / 2 });
}

test("a double tap on Continue advances one step", async ({ page }) => {
  await page.goto("/");
  await signIn(page, TEST_LOGINS.Officer);
  await goOnDuty(page);
  await pressButton(page, "Issue charge");
  await page.getByRole("textbox", { name: "Plate" }).fill("DT02TAP");
  await expect(page.getByText("Checked live just now")).toBeVisible();
  await pressButton(page, "Continue");
  await pressButton(page, "Volkswagen");
  await page.getByRole("radio", { name: "Blue" }).click();
  await pressButton(page, "Back");

  await doubleTapButton(page, "Continue");

  // The click waits for the guard to end, so a second press would have had its effect by then.
  await page.getByRole("button", { name: "Continue" }).click({ trial: true });
  await expect(page.getByRole("heading", { name: "Vehicle" })).toBeVisible();
});
