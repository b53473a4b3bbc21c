import { expect, type Page, test } from "@playwright/test";

import { TEST_LOGINS } from "@dev/seed/staff";
import type { Flag } from "@shared/schemas/queue";

import { pressButton, signIn } from "./support/phone";

async function flagRandomPlate(page: Page): Promise<string> {
  const [item]: [Flag] = await (await page.request.post("/dev/flags")).json();
  return item.plate;
}

test("an officer opens a flag from its alert and resolves it", async ({ page }) => {
  await page.goto("/");
  await signIn(page, TEST_LOGINS.Officer);
  await page.getByRole("tab", { name: "Queue" }).click();
  // A flag in the first download raises no alert.
  await page.getByText("YE19KPD").first().waitFor();
  const plate = await flagRandomPlate(page);

  await page.getByText(`${plate} flagged`).click();
  await pressButton(page, "Resolve");
  await pressButton(page, /^Vehicle gone/);
  await pressButton(page, "Done today");

  await expect(page.getByRole("button", { name: plate })).toContainText("By you");
});
