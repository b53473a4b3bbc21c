import { type Cookie, expect, type Locator, type Page, test } from "@playwright/test";

import { pressButton, readSignInCode } from "./phone";

export const CONSOLE_VIEWPORT = { width: 1280, height: 800 };

/** Signs in on the console, which must be open. */
export async function signInToConsole(
  page: Page,
  email: string,
  readCode = readSignInCode,
): Promise<void> {
  // The form of an ended session can still be visible, with an email field of its own.
  await page.getByRole("heading", { name: "Sign in" }).waitFor();
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await pressButton(page, "Continue");
  const codeField = page.getByRole("textbox", { name: "Code" });
  await codeField.waitFor();
  await codeField.fill(await readCode(page, email));
  await pressButton(page, "Sign in");
  await expect(page.getByRole("navigation")).toBeVisible();
}

/** Signs in once, and gives that session to every test of the file. */
export function setUpConsoleSession(email: string): void {
  // The browser's time zone differs from the operator's, which is Europe/London.
  test.use({
    viewport: CONSOLE_VIEWPORT,
    timezoneId: "Asia/Tokyo",
  });

  let sessionCookies: Cookie[];
  test.beforeAll(async ({ browser }) => {
    const page = await browser.newPage();
    await page.goto("/admin/");
    await signInToConsole(page, email);
    sessionCookies = await page.context().cookies();
    await page.close();
  });
  test.beforeEach(({ context }) => context.addCookies(sessionCookies));
}

export async function openConsolePage(page: Page, name: string): Promise<void> {
  const link = page.getByRole("navigation").getByRole("link", { name, exact: true });
  await link.click();
  await expect(link).toHaveAttribute("aria-current", "page");
  await expect(page.getByRole("status", { name: "Loading" })).toHaveCount(0);
}

export async function pressDialogButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name, exact: true }).click();
}

/** Opens the current page's import dialog with a file that contains `content`. */
export async function chooseImportFile(page: Page, name: string, content: string): Promise<void> {
  await pressButton(page, "Import");
  const file = { name, mimeType: "text/plain", buffer: Buffer.from(content) };
  await page.locator("input[type=file]").setInputFiles(file);
}

export function getTableRow(page: Page, text: string): Locator {
  return page.getByRole("main").getByRole("row").filter({ hasText: text });
}
