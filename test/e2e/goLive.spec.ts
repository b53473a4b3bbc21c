import { expect, type Page, test } from "@playwright/test";
import { range } from "es-toolkit";

import { buildZonePolygon } from "@dev/seed/zones";
import { ZONE_AREAS, type ZoneName } from "@dev/town";
import { readQrCode } from "@test/support/readImage";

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
import { goOnDuty, pressButton, setDevControl, signIn } from "./support/phone";

const EMAILS = {
  administrator: "ada@quayside.test",
  officer: "omar@quayside.test",
  supervisor: "sian@quayside.test",
  motorist: "mo@motorist.test",
};
function buildZoneFile(name: string, areaName: ZoneName): string {
  const feature = {
    type: "Feature",
    properties: { name },
    geometry: buildZonePolygon(ZONE_AREAS[areaName]),
  };
  return JSON.stringify({ type: "FeatureCollection", features: [feature] });
}

function buildPermitFile(zoneName: string): string {
  const rows = range(1000, 6000).map(
    (number) => `P${number},${zoneName},Resident,2020-01-01,2099-12-31`,
  );
  return ["Plate,Zone,Type,Valid from,Valid to", ...rows].join("\n");
}

const CODE_FILE = "Code,Description,Amount\n01,No valid payment,£70.00";

// Each test is one stage of an operator's first day, and needs the stages before it.
test.describe.configure({ mode: "serial" });

let deployment: Awaited<ReturnType<typeof startDeployment>>;
/** The administrator keeps the console open all day. */
let consolePage: Page;
let ticketUrl: string;

test.beforeAll(async ({ browser }) => {
  deployment = await startDeployment();
  consolePage = await browser.newPage({ viewport: CONSOLE_VIEWPORT });
});

test.afterEach(({ context }) =>
  Promise.all(context.pages().map((page) => page.unrouteAll({ behavior: "ignoreErrors" }))),
);

test.afterAll(async () => {
  await consolePage.close();
  await deployment.stopDeployment();
});

async function importFile(
  page: Page,
  pageName: string,
  fileName: string,
  content: string,
  buttonName = /^Import 1 /,
) {
  await openConsolePage(page, pageName);
  await chooseImportFile(page, fileName, content);
  await pressDialogButton(page, "Preview");
  await pressDialogButton(page, buttonName);
  await expect(page.getByRole("dialog")).toBeHidden();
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

test("operator:create lets the first administrator sign in", async () => {
  await deployment.runScript("operator:create", {
    name: "Quayside Parking",
    "admin-email": EMAILS.administrator,
    "admin-name": "Ada Price",
    "time-zone": "Europe/London",
    currency: "GBP",
    region: "GB",
  });

  await consolePage.goto(`${deployment.url}/admin`);
  await signInToConsole(consolePage, EMAILS.administrator, deployment.readSignInCode);

  await expect(consolePage.getByRole("main")).toContainText("Quayside Parking");
});

test("the administrator imports a zone", async () => {
  await importFile(
    consolePage,
    "Zones",
    "zones.geojson",
    buildZoneFile("Old Town", "Market Square"),
  );

  await expect(getTableRow(consolePage, "Old Town")).toBeVisible();
});

test("the administrator imports a violation code", async () => {
  await importFile(consolePage, "Violation codes", "codes.csv", CODE_FILE);

  await expect(getTableRow(consolePage, "No valid payment")).toContainText("£70.00");
});

test("the administrator sets a discount and an appeal route", async () => {
  await openConsolePage(consolePage, "Settings");

  await consolePage.getByRole("textbox", { name: "Discount (optional)" }).fill("40");
  await consolePage.getByRole("textbox", { name: "Discount period (days)" }).fill("14");
  await consolePage
    .getByRole("textbox", { name: "How to appeal further" })
    .fill("Appeal at appeals.example.");
  await pressButton(consolePage, "Save");

  await expect(consolePage.getByText("Saved your settings")).toBeVisible();
});

test("an invited officer and supervisor each get an email", async () => {
  await openConsolePage(consolePage, "Staff");

  await inviteStaff(consolePage, EMAILS.officer, "Officer");
  await inviteStaff(consolePage, EMAILS.supervisor, "Supervisor");

  await expect
    .poll(() => [EMAILS.officer, EMAILS.supervisor].every(deployment.findLastEmail))
    .toBe(true);
});

test("the officer prints a ticket whose QR code is a portal address", async ({ page, baseURL }) => {
  await deployment.openPhoneApp(page, baseURL);
  await signIn(page, EMAILS.officer, deployment.readSignInCode);
  await goOnDuty(page);
  await pairPrinter(page);

  await issueAndPrint(page, {
    plate: "GL71VEE",
    violation: /No valid payment/,
    hasServicePhoto: true,
  });

  await expect(page.getByRole("button", { name: "Pending sync: 0" })).toBeVisible();
  const ticketResponse = page.waitForResponse("**/dev/ticket-image");
  await pressButton(page, "Dev panel");
  ticketUrl = (await readQrCode(await (await ticketResponse).body())) ?? "";
  expect(ticketUrl).toContain(`${deployment.url}/portal/`);
});

test("the portal shows the charge's photo", async ({ page }) => {
  await page.goto(ticketUrl);

  const photo = page.getByRole("img", { name: "Evidence photo 1 of 2" });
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
  await page.getByLabel("Photos (optional)").setInputFiles("test/fakes/picture.jpg");
  await pressButton(page, "Send dispute");

  await expect(page).toHaveURL(`${ticketUrl}/dispute/sent`);
  await page.close();
});

test("the supervisor rejects the dispute during an SMTP outage", async ({ page, baseURL }) => {
  await deployment.openPhoneApp(page, baseURL);
  await signIn(page, EMAILS.supervisor, deployment.readSignInCode);
  await page.getByRole("tab", { name: "Supervisor" }).click();
  await pressButton(page, "Disputes, 1 open");
  await pressButton(page, /GL71VEE/);
  await expect(page.getByRole("button", { name: "Motorist's photo 1" })).toBeVisible();
  await page.getByRole("textbox", { name: "Decision note" }).fill("The fault log is empty.");
  await pressButton(page, "Uphold charge");
  await pressButton(page, "No payment found");
  await page.getByRole("textbox", { name: "Appeal code (optional)" }).fill("A-77");
  deployment.setSmtpAvailable(false);
  await pressButton(page, "Send decision");

  await expect(page.getByText("Charge upheld")).toBeVisible();
});

test("the motorist gets the reasons and the restored discount after the outage", async ({
  page,
}) => {
  deployment.setSmtpAvailable(true);

  await expect
    .poll(() => deployment.findLastEmail(EMAILS.motorist)?.text, { timeout: 35_000 })
    .toMatch(/found no payment.*appeals\.example.*A-77.*£42\.00/s);
  await page.goto(ticketUrl);
  await expect(page.getByRole("main")).toContainText("A-77");
});

test("the office finds the charge and records its payment", async () => {
  await openConsolePage(consolePage, "Charges");
  await consolePage.getByRole("searchbox").fill("gl71");
  await getTableRow(consolePage, "GL71VEE").getByRole("link").click();

  await pressButton(consolePage, "Record payment");
  await pressDialogButton(consolePage, "Save payment");

  await expect(consolePage.getByRole("main")).toContainText("Paid £42.00");
  expect(await listAccessibilityViolations(consolePage)).toEqual([]);
});

test("the portal shows that the charge is paid", async ({ page }) => {
  await page.goto(ticketUrl);

  await expect(page.getByText("Paid", { exact: true }).first()).toBeVisible();
});

test("the hand-over feed has the charge's whole history", async () => {
  const keyResponse = await consolePage.request.post(`${deployment.url}/admin/api/api-keys`, {
    headers: { Origin: deployment.url },
    data: { name: "Back office", scopes: ["charges"] },
  });
  const headers = { Authorization: `Bearer ${(await keyResponse.json()).key}` };

  const feedResponse = await consolePage.request.get(`${deployment.url}/ingest/charges`, {
    headers,
  });

  expect((await feedResponse.json()).items).toMatchObject([
    {
      status: "upheld",
      service: { method: "windscreen" },
      payments: [{ amountMinor: 4200 }],
      balanceMinor: 0,
    },
  ]);
});

test("an open phone follows an import of 5,000 permits, its replacement and the undo", async ({
  page: phone,
  baseURL,
}) => {
  await deployment.openPhoneApp(phone, baseURL);
  await signIn(phone, EMAILS.officer, deployment.readSignInCode);
  await importFile(consolePage, "Zones", "more.geojson", buildZoneFile("New Town", "Quay Garage"));
  await pressButton(phone, /Look up/);
  await phone.getByRole("textbox", { name: "Plate" }).fill("P4321");
  const getVerdict = (text: RegExp) => phone.getByText(text).first();

  await importFile(
    consolePage,
    "Permits",
    "permits.csv",
    buildPermitFile("Old Town"),
    /^Import 5,000/,
  );
  await expect(getVerdict(/has valid authorisation/)).toBeVisible({ timeout: 60_000 });

  await chooseImportFile(consolePage, "permits.csv", buildPermitFile("New Town"));
  await pressDialogButton(consolePage, "Preview");
  await consolePage.getByText("Yes, replace it").click();
  await pressDialogButton(consolePage, "Save 5,000 changes");
  await expect(getVerdict(/^Not authorised/)).toBeVisible({ timeout: 60_000 });

  await openConsolePage(consolePage, "Imports");
  await consolePage.getByRole("button", { name: /^Undo/ }).first().click();
  await pressDialogButton(consolePage, /^Undo/);
  await expect(getVerdict(/has valid authorisation/)).toBeVisible({ timeout: 60_000 });

  await setDevControl(phone, "network", "offline");
  await phone.getByRole("textbox", { name: "Plate" }).fill("P1234");
  await expect(getVerdict(/has valid authorisation/)).toBeVisible();
});
