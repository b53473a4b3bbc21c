import { expect, type Page, test } from "@playwright/test";

import { TEST_LOGINS } from "@dev/seed/staff";
import { buildZonePolygon } from "@dev/seed/zones";
import { ZONE_AREAS } from "@dev/town";

import {
  getTableRow,
  openConsolePage,
  pressDialogButton,
  setUpConsoleSession,
  signInToConsole,
} from "./support/console";
import { pressButton } from "./support/phone";

// These tests change zones and settings, so they use the operator that no phone test does.
const EMAIL = TEST_LOGINS["Another operator"];
setUpConsoleSession(EMAIL);

/** The server handles the next POST to `path`, but its response does not reach the page. */
async function dropNextResponse(page: Page, path: string): Promise<void> {
  await page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

async function addZone(page: Page, name: string): Promise<void> {
  await page.goto("/admin/zones");
  await pressButton(page, "Add zone");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("textbox", { name: "Centre" }).fill(`50°42'54.0"N 1°59'15.0"W`);
  await pressDialogButton(page, "Add zone");
  await getTableRow(page, name).waitFor();
}

async function createZone(page: Page, name: string): Promise<void> {
  const data = { name, polygon: buildZonePolygon(ZONE_AREAS["Market Square"]) };
  await expect(await page.request.post("/admin/api/zones", { data })).toBeOK();
}

async function fillPermitForm(page: Page, plate: string, zoneName: string): Promise<void> {
  await page.goto("/admin/permits");
  await pressButton(page, "Add permit");
  await page.getByRole("textbox", { name: "Plate" }).fill(plate);
  await page.getByRole("combobox", { name: "Zones" }).fill(zoneName);
  await page.getByRole("option", { name: zoneName }).click();
  await page.getByRole("textbox", { name: "Type" }).fill("Visitor");
  await page.getByLabel("Valid to").fill("2099-07-01");
}

test("a pasted coordinate and a radius make a zone", async ({ page }) => {
  await addZone(page, "Round Quay");

  await expect(getTableRow(page, "Round Quay")).toContainText(/7,8\d\d m²/);
});

test("saving Settings keeps another administrator's change", async ({ page }) => {
  const paymentUrl = "https://pay.operator.test/new";
  await page.goto("/admin/settings");
  await page.getByLabel("Postal address").fill("1 New Street");
  await page.request.patch("/admin/api/operator", { data: { paymentUrl } });

  await pressButton(page, "Save");

  await expect(page.getByLabel("Payment page")).toHaveValue(paymentUrl);
});

test("a whole-number field refuses a typed fraction", async ({ page }) => {
  await page.goto("/admin/settings");
  const discountField = page.getByLabel("Discount (optional)");
  await discountField.clear();
  await discountField.pressSequentially("7.5");

  await pressButton(page, "Save");

  await expect(discountField).toHaveAccessibleDescription(/Enter a whole number/);
});

test("choosing the selected role again keeps it", async ({ page }) => {
  await page.goto("/admin/staff");
  await pressButton(page, "Invite staff");

  await page.getByRole("radiogroup", { name: "Role" }).getByText("Officer").click();

  await expect(page.getByRole("radio", { name: "Officer" })).toBeChecked();
});

test("the sidebar works after a session has ended with a form open", async ({ page }) => {
  await page.goto("/admin/settings");
  await page.getByLabel("Postal address").fill("2 New Street");
  await page.context().clearCookies();
  await pressButton(page, "Save");
  await signInToConsole(page, EMAIL);
  await pressButton(page, "Save");
  await page.getByText("Saved your settings").waitFor();

  await page.getByRole("link", { name: "Staff" }).click();

  await expect(page.getByRole("heading", { name: "Staff" })).toBeVisible();
});

test("an edited retry after a lost response leaves one permit", async ({ page }) => {
  await createZone(page, "Retry Road");
  await fillPermitForm(page, "RT11ONE", "Retry Road");
  await dropNextResponse(page, "/admin/api/permits");
  await pressDialogButton(page, "Add permit");
  await page.getByText("We couldn't reach the server").waitFor();

  await page.getByRole("textbox", { name: "Type" }).fill("Business");
  await pressDialogButton(page, "Add permit");

  await expect(getTableRow(page, "RT11ONE")).toHaveText([/Business/]);
});

test("a permit's status follows the archiving and restoring of its zone", async ({ page }) => {
  await createZone(page, "Mill Yard");
  await fillPermitForm(page, "MY11ARC", "Mill Yard");
  await pressDialogButton(page, "Add permit");
  await getTableRow(page, "MY11ARC").waitFor();

  await openConsolePage(page, "Zones");
  await page.getByRole("checkbox", { name: "Select Mill Yard" }).check();
  await pressButton(page, "Archive 1");
  await expect(page.getByRole("dialog")).toContainText("1 permit");
  await pressDialogButton(page, "Archive");
  await openConsolePage(page, "Permits");
  await expect(getTableRow(page, "MY11ARC")).toContainText("Zone archived");

  await openConsolePage(page, "Zones");
  await pressButton(page, "Add zone");
  await page.getByRole("textbox", { name: "Name" }).fill("mill yard");
  await pressDialogButton(page, "Restore it instead");
  await openConsolePage(page, "Permits");
  await expect(getTableRow(page, "MY11ARC")).toContainText("Valid");
});

test("a long word does not widen a table", async ({ page }) => {
  await addZone(page, "W".repeat(120));

  const table = page.getByRole("region", { name: "Zones" });

  expect(await table.evaluate((element) => element.scrollWidth - element.clientWidth)).toBe(0);
});

test("a toast appears below the page's title", async ({ page }) => {
  await addZone(page, "Toast Lane");

  const toastBox = await page.getByText("Added Toast Lane").boundingBox();
  const titleBox = await page.getByRole("heading", { name: "Zones" }).boundingBox();

  expect(toastBox!.y).toBeGreaterThan(titleBox!.y + titleBox!.height);
});
