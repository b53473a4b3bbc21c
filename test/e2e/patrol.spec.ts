import { expect, test } from "@playwright/test";

import { PARKED_ROW } from "@dev/parkedRow";
import { TEST_LOGINS } from "@dev/seed/staff";

import { chargeStoppedVehicle, finishService, pairPrinter } from "./support/issuing";
import { goOnDuty, pressButton, setDevControl, signIn } from "./support/phone";

const UNAUTHORISED_VEHICLES = PARKED_ROW.filter(({ authorisation }) => authorisation === null);

// The same code for a second time would raise the duplicate advisory.
const PATROLS = [
  { network: "online", violation: /No valid payment/, hasPhoto: false, maxTapCount: 45 },
  { network: "offline", violation: /No permit in a permit bay/, hasPhoto: true, maxTapCount: 55 },
];

for (const { network, violation, hasPhoto, maxTapCount } of PATROLS) {
  test(`60 vehicles and 5 tickets take at most ${maxTapCount} taps and log 60 checks, ${network}`, async ({
    page,
  }) => {
    await page.goto("/");
    const countRequest = page.waitForRequest("/checks/counts");
    await signIn(page, TEST_LOGINS.Officer);
    await goOnDuty(page);
    await pairPrinter(page);
    await setDevControl(page, "scene", "Row, without pauses");
    await setDevControl(page, "network", network);

    await pressButton(page, "Patrol");
    let tapCount = 1;
    let tapCountAtLastTicket = 0;
    for (const { plate } of UNAUTHORISED_VEHICLES) {
      await expect(page.getByRole("alert").filter({ hasText: plate })).toBeVisible();
      tapCount += await chargeStoppedVehicle(page, violation);
      tapCountAtLastTicket = tapCount;
      tapCount += await finishService(page, { hasPhoto });
    }
    await expect(page.getByText("60 checked · 5 charged")).toBeVisible();
    await pressButton(page, "End patrol");
    await setDevControl(page, "network", "online");

    expect(hasPhoto ? tapCount : tapCountAtLastTicket).toBeLessThanOrEqual(maxTapCount);
    const headers = (await countRequest).headers();
    await expect
      .poll(
        async () =>
          (await (await page.request.get("/checks/counts", { headers })).json()).shifts[0],
      )
      .toMatchObject({ checkCount: 60 });
  });
}
