import { expect, type Page } from "@playwright/test";

import type { ReceivedEmail } from "@dev/server/inbox";

/** Returns the newest code that the development server's inbox has for `email`. */
export async function readSignInCode(page: Page, email: string): Promise<string> {
  const response = await page.request.get("/dev/inbox", {
    headers: { Accept: "application/json" },
  });
  const emails: ReceivedEmail[] = await response.json();
  return emails.find(({ to }) => to === email)?.signInCode ?? "";
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Signs in on the phone app, which must be open. */
export async function signIn(page: Page, email: string, readCode = readSignInCode): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, "Continue");
  const codeField = page.getByRole("textbox", { name: "Code" });
  await codeField.waitFor();
  await codeField.fill(await readCode(page, email));
  await expect(page.getByRole("switch", { name: "On duty" })).toBeVisible();
}

export async function goOnDuty(page: Page): Promise<void> {
  // An earlier test can have left the user's shift open.
  await page.addLocatorHandler(page.getByRole("button", { name: "Start new shift" }), (button) =>
    button.click(),
  );
  const dutySwitch = page.getByRole("switch", { name: "On duty" });
  await dutySwitch.click();
  await expect(dutySwitch).toBeChecked();
}

/** Changes the simulated phone. The panel is hidden at a phone's width. */
export async function setDevControl(page: Page, name: string, value: string): Promise<void> {
  await page.locator(`select[name=${name}]`).selectOption(value, { force: true });
}
