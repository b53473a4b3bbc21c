import { expect, test } from "@playwright/test";

import { TEST_LOGINS } from "@dev/seed/staff";

import { COLOUR_RULES, listAccessibilityViolations } from "./support/accessibility";
import {
  chooseImportFile,
  getTableRow,
  openConsolePage,
  pressDialogButton,
  setUpConsoleSession,
  signInToConsole,
} from "./support/console";
import { pressButton } from "./support/phone";

setUpConsoleSession(TEST_LOGINS["Console administrator"]);

test("an administrator invites an officer to a zone", async ({ page }) => {
  await page.goto("/admin/staff");

  await pressButton(page, "Invite staff");
  await page.getByRole("textbox", { name: "Name" }).fill("Nina Cole");
  await page.getByRole("textbox", { name: "Email" }).fill("nina@harbourside.test");
  await page.getByRole("combobox", { name: "Zones" }).fill("Harbour");
  await page.getByRole("option", { name: "Harbour View" }).click();
  await page.getByRole("textbox", { name: "Name" }).press("Enter");

  await expect(getTableRow(page, "Nina Cole")).toContainText("Harbour View");
});

test("a permit's times are entered in the operator's time zone", async ({ page }) => {
  await page.goto("/admin/permits");

  await pressButton(page, "Add permit");
  await page.getByRole("textbox", { name: "Plate" }).fill("cn51 tmz");
  await page.getByRole("textbox", { name: "Type" }).fill("Visitor");
  await pressDialogButton(page, "Select all");
  await page.getByLabel("Valid to").fill("2099-07-01");
  await pressDialogButton(page, "Add permit");

  const endTime = getTableRow(page, "CN51TMZ").getByRole("time").last();
  await expect(endTime).toHaveAttribute("datetime", "2099-07-01T22:59:59.999Z");
});

test("a half-typed time is refused instead of covering the whole day", async ({ page }) => {
  await page.goto("/admin/parking-sessions");
  await pressButton(page, "Add session");
  await page.getByLabel("Paid until").fill("2099-07-01");
  const timeField = page.getByLabel("Time (optional) of the end");
  await timeField.pressSequentially("05");

  await pressDialogButton(page, "Add session");

  await expect(timeField).toHaveAccessibleDescription("Complete or clear the time");
});

test("an import asks for an ambiguous date order and uses the answer", async ({ page }) => {
  const csv = "VRM;Zone;Reason;Expiry\nCN52MPT;Harbour View;Doctor;01/02/2099";
  await page.goto("/admin/whitelist");

  await chooseImportFile(page, "whitelist.csv", csv);
  await pressDialogButton(page, "Preview");
  await page.getByRole("radio", { name: "Day first" }).check();
  await pressDialogButton(page, "Preview");
  await pressDialogButton(page, "Import 1 whitelist entry");

  await expect(getTableRow(page, "CN52MPT")).toContainText("1 Feb 2099");
});

test("a form shows the server's refusal beside its field", async ({ page }) => {
  await page.goto("/admin/zones");

  await pressButton(page, "Edit Harbour View");
  const nameField = page.getByRole("textbox", { name: "Name" });
  await nameField.fill("Market Square");
  await pressDialogButton(page, "Save");

  await expect(nameField).toHaveAccessibleDescription("Another zone has this name");
});

test("closing a changed form asks first", async ({ page }) => {
  await page.goto("/admin/flags");
  await pressButton(page, "Flag vehicle");
  await page.getByRole("textbox", { name: "Plate" }).fill("CN53ASK");

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog", { name: "Discard your changes?" })).toBeVisible();
});

test("closing an import with a chosen file asks first", async ({ page }) => {
  await page.goto("/admin/whitelist");
  await chooseImportFile(page, "whitelist.csv", "Plate,Zone,Reason\nCN55ASK,Harbour View,Doctor");
  await page.getByText("whitelist.csv").waitFor();

  await pressDialogButton(page, "Close");

  await expect(page.getByRole("dialog", { name: "Discard your changes?" })).toBeVisible();
});

test("going back from a changed form asks first", async ({ page }) => {
  await page.goto("/admin/");
  await openConsolePage(page, "Flags");
  await pressButton(page, "Flag vehicle");
  await page.getByRole("textbox", { name: "Plate" }).fill("CN54BCK");

  await page.evaluate(() => history.back());

  await expect(page.getByRole("dialog", { name: "Discard your changes?" })).toBeVisible();
});

test("an ended session returns to sign-in", async ({ page, context }) => {
  await page.goto("/admin/zones");
  await getTableRow(page, "Market Square").waitFor();
  await context.clearCookies();

  await page.getByRole("link", { name: "Staff" }).click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

test("a form is hidden when the session ends, and saves after a new sign-in", async ({ page }) => {
  await page.goto("/admin/whitelist");
  await getTableRow(page, "District nurse").getByRole("button", { name: "Edit" }).click();
  const reasonField = page.getByRole("textbox", { name: "Reason" });
  await reasonField.fill("Midwife");
  await page.context().clearCookies();
  await pressDialogButton(page, "Save");
  await expect(reasonField).toBeHidden();

  await signInToConsole(page, TEST_LOGINS["Console administrator"]);
  await pressDialogButton(page, "Save");

  await expect(getTableRow(page, "Midwife")).toBeVisible();
});

test("another administrator does not get the form of an ended session", async ({ page }) => {
  await page.goto("/admin/whitelist");
  await getTableRow(page, "Lifeboat crew").getByRole("button", { name: "Edit" }).click();
  await page.context().clearCookies();
  await pressDialogButton(page, "Save");

  await signInToConsole(page, TEST_LOGINS["Another operator"]);

  await expect(page.getByRole("dialog", { includeHidden: true })).toHaveCount(0);
  await expect(page.getByText("Lifeboat crew")).toHaveCount(0);
});

test("axe finds no WCAG violation on any page, in either theme", async ({ page }) => {
  await page.goto("/admin/");
  const links = page.getByRole("navigation").getByRole("link");
  await links.first().waitFor();

  for (const name of await links.allInnerTexts()) {
    await page.emulateMedia({ colorScheme: "light" });
    await openConsolePage(page, name);
    expect.soft(await listAccessibilityViolations(page), name).toEqual([]);

    await page.emulateMedia({ colorScheme: "dark" });
    await expect(page.locator("html")).toHaveAttribute("data-mantine-color-scheme", "dark");
    expect.soft(await listAccessibilityViolations(page, COLOUR_RULES), `${name}, dark`).toEqual([]);
  }
});
