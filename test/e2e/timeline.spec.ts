import { expect, test } from "@playwright/test";

import { TEST_LOGINS } from "@dev/seed/staff";

import { pressButton, signIn } from "./support/phone";

test("a supervisor goes from the live map to the end of an agent's day", async ({ page }) => {
  await page.goto("/");
  await signIn(page, TEST_LOGINS.Supervisor);
  await page.getByRole("tab", { name: "Supervisor" }).click();
  await pressButton(page, /^Tom Reilly Seen/);

  await page
    .getByRole("button", { name: /^Hour from/ })
    .last()
    .click();

  await expect(page.getByText("Still on duty", { exact: true })).toBeInViewport();
  await expect(page.getByRole("button", { name: "Show the whole day" })).toBeInViewport();
});
