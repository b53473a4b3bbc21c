import { expect, type Page, test } from "@playwright/test";
import jsQR from "jsqr";
import sharp from "sharp";

import { buildZonePolygon } from "@dev/seed/zones";
import { ZONE_AREAS } from "@dev/town";

import { listAccessibilityViolations } from "./support/accessibility";
import {
  chooseImportFile,
  CONSOLE_VIEWPORT,
  getTableRow,
  openConsolePage,
  pressDialogButton,
  signInToConsole,
} from "./support/console";
import { startDeployment } from "./support/deployment";
import { issueAndPrint, pairPrinter } from "./support/issuing";
import { goOnDuty, pressButton, signIn } from "./support/phone";

const EMAILS = {
  administrator: "ada@quayside.test",
  officer: "omar@quayside.test",
  supervisor: "sian@quayside.test",
  motorist: "mo@motorist.test",
};
const ZONE_FILE = JSON.stringify({
  type: "FeatureCollection",
  features: [
    {
      type: "Feature",
      properties: { name: "Old Town" },
      geometry: buildZonePolygon(ZONE_AREAS["Market Square"]),
    },
  ],
});
const CODE_FILE = "Code,Description,Amount\n01,No valid payment,£70.00";

// Each test is one stage of an operator's first day, and needs the stages before it.
test.describe.configure({ mode: "serial" });

let deployment: Awaited<ReturnType<typeof startDeployment>>;
let ticketUrl: string;

test.beforeAll(async () => {
  deployment = await startDeployment();
});

test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

test.afterAll(() => deployment.stopDeployment());

async function openConsole(page: Page): Promise<void> {
  await page.setViewportSize(CONSOLE_VIEWPORT);
  await page.goto(`${deployment.url}/admin`);
  await signInToConsole(page, EMAILS.administrator, deployment.readSignInCode);
}

async function importFile(page: Page, pageName: string, fileName: string, content: string) {
  await openConsolePage(page, pageName);
  await chooseImportFile(page, fileName, content);
  await pressDialogButton(page, "Preview");
  await pressDialogButton(page, /^Import 1 /);
}

async function inviteStaff(page: Page, email: string, role: string): Promise<void> {
  await pressButton(page, "Invite staff");
  await page.getByRole("textbox", { name: "Name" }).fill(`Quayside ${role}`);
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("radiogroup", { name: "Role" }).getByText(role).click();
  await page.getByRole("combobox", { name: "Zones" }).fill("Old");
  await page.getByRole("option", { name: "Old Town" }).click();
  await page.getByRole("textbox", { name: "Name" }).press("Enter");
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("operator:create lets the first administrator sign in", async ({ page }) => {
  await deployment.runScript("operator:create", {
    name: "Quayside Parking",
    "admin-email": EMAILS.administrator,
    "admin-name": "Ada Price",
    "time-zone": "Europe/London",
    currency: "GBP",
    region: "GB",
  });

  await openConsole(page);

  await expect(page.getByRole("main")).toContainText("Quayside Parking");
});

test("the administrator imports a zone", async ({ page }) => {
  await openConsole(page);

  await importFile(page, "Zones", "zones.geojson", ZONE_FILE);

  await expect(getTableRow(page, "Old Town")).toBeVisible();
});

test("the administrator imports a violation code", async ({ page }) => {
  await openConsole(page);

  await importFile(page, "Violation codes", "codes.csv", CODE_FILE);

  await expect(getTableRow(page, "No valid payment")).toContainText("£70.00");
});

test("an invited officer and supervisor each get an email", async ({ page }) => {
  await openConsole(page);
  await openConsolePage(page, "Staff");

  await inviteStaff(page, EMAILS.officer, "Officer");
  await inviteStaff(page, EMAILS.supervisor, "Supervisor");

  await expect
    .poll(() => [EMAILS.officer, EMAILS.supervisor].every(deployment.findLastEmail))
    .toBe(true);
});

test("the officer prints a ticket whose QR code is a portal address", async ({ page, baseURL }) => {
  await deployment.openPhoneApp(page, baseURL);
  await signIn(page, EMAILS.officer, deployment.readSignInCode);
  await goOnDuty(page);
  await pairPrinter(page);
  const ticketResponse = page.waitForResponse("**/dev/ticket-image", { timeout: 0 });

  await issueAndPrint(page, { plate: "GL71VEE", violation: /No valid payment/ });

  await expect(page.getByRole("button", { name: "Pending sync: 0" })).toBeVisible();
  const ticketImage = sharp(await (await ticketResponse).body())
    .toColourspace("srgb")
    .ensureAlpha();
  const { data, info } = await ticketImage.raw().toBuffer({ resolveWithObject: true });
  ticketUrl = jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? "";
  expect(ticketUrl).toContain(`${deployment.url}/portal/`);
});

test("the portal shows the charge's photo", async ({ page }) => {
  await page.goto(ticketUrl);

  const photo = page.getByRole("img", { name: "Evidence photo 1 of 1" });
  await photo.scrollIntoViewIfNeeded();

  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
});

for (const colorScheme of ["light", "dark"] as const) {
  test(`axe finds no WCAG violation in the portal's ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });

    for (const url of [ticketUrl, `${ticketUrl}/dispute`, ticketUrl.replace(/\/charges.*/, "")]) {
      await page.goto(url);
      expect.soft(await listAccessibilityViolations(page), url).toEqual([]);
    }
  });
}

test("the motorist disputes the charge without JavaScript", async ({ browser }) => {
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(ticketUrl);

  await page.getByRole("link", { name: "Dispute this charge" }).click();
  await page.getByLabel("Why is the charge wrong?").fill("The machine was out of order.");
  await page.getByLabel("Email (optional)").fill(EMAILS.motorist);
  await pressButton(page, "Send dispute");

  await expect(page).toHaveURL(`${ticketUrl}/dispute/sent`);
  await page.close();
});

test("the supervisor cancels the charge, and the motorist gets an email", async ({
  page,
  baseURL,
}) => {
  await deployment.openPhoneApp(page, baseURL);
  await signIn(page, EMAILS.supervisor, deployment.readSignInCode);
  await page.getByRole("tab", { name: "Supervisor" }).click();
  await pressButton(page, "Disputes, 1 open");
  await pressButton(page, /GL71VEE/);
  await page.getByRole("textbox", { name: "Decision note" }).fill("The fault log confirms it.");

  await pressButton(page, "Cancel charge");
  await page.getByRole("alertdialog").getByRole("button", { name: "Cancel charge" }).click();

  await expect.poll(() => deployment.findLastEmail(EMAILS.motorist)?.text).toMatch(/cancelled/);
});

test("the portal shows that the charge is cancelled", async ({ page }) => {
  await page.goto(ticketUrl);

  await expect(page.getByText("Cancelled", { exact: true })).toBeVisible();
});
