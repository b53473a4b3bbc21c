import { range } from "es-toolkit";

import {
  LONG_SIGN_IN_CODE_LENGTH,
  startSignInEndpoint,
  verifySignInEndpoint,
} from "@shared/schemas/auth";
import {
  startConsoleSignInEndpoint,
  verifyConsoleSignInEndpoint,
} from "@shared/schemas/console/auth";
import { createTestOperator } from "@test/factories/testOperator";
import { setUpTestServer } from "@test/support/setUpTestServer";
import { createTestClient } from "@test/support/testClient";

import {
  MAX_ACCOUNT_ATTEMPT_COUNT,
  MAX_ACCOUNT_EMAIL_COUNT,
  MAX_ADDRESS_EMAIL_COUNT,
  MAX_CODE_ATTEMPT_COUNT,
} from "./signInLimits";

const server = setUpTestServer();

/** More codes than it takes to use every attempt of an account. */
const GUESSED_CODE_COUNT = MAX_ACCOUNT_ATTEMPT_COUNT / MAX_CODE_ATTEMPT_COUNT + 2;

describe.each([
  ["phone", startSignInEndpoint, verifySignInEndpoint],
  ["console", startConsoleSignInEndpoint, verifyConsoleSignInEndpoint],
])("sign-in to the %s", (_audience, startEndpoint, verifyEndpoint) => {
  let email: string;
  beforeEach(async () => {
    const { createUser } = await createTestOperator(server);
    ({ email } = await createUser({ isAdministrator: true }));
  });

  /** Each caller has its own network address. */
  function createCaller() {
    const { callEndpoint } = createTestClient(server.url);
    return {
      requestCode: () => callEndpoint(startEndpoint, { body: { email } }),
      verifyCode: (code) => callEndpoint(verifyEndpoint, { body: { email, code } }),
    };
  }

  function readLastCode() {
    return server.mailer.findLastEmail(email).highlight;
  }

  async function sendIncorrectCodes(caller) {
    const code = readLastCode() === "000000" ? "000001" : "000000";
    const responses = await Promise.all(
      range(MAX_CODE_ATTEMPT_COUNT + 1).map(() => caller.verifyCode(code)),
    );
    return responses.filter(({ error }) => error.code === "code_incorrect").length;
  }

  /** Returns the number of attempts that the server compared with a code. */
  async function requestAndGuessCodes(getCaller) {
    let comparedCount = 0;
    for (const caller of range(GUESSED_CODE_COUNT).map(getCaller)) {
      await caller.requestCode();
      comparedCount += await sendIncorrectCodes(caller);
    }
    return comparedCount;
  }

  it("accepts a code after another address has requested a newer one", async () => {
    const owner = createCaller();
    await owner.requestCode();
    const code = readLastCode();

    await createCaller().requestCode();

    expect((await owner.verifyCode(code)).status).toBe(200);
  });

  it("accepts a code after another address has sent incorrect ones", async () => {
    const owner = createCaller();
    await owner.requestCode();

    await sendIncorrectCodes(createCaller());

    expect((await owner.verifyCode(readLastCode())).status).toBe(200);
  });

  it("emails a six-digit code after one other address has reached its limits", async () => {
    const otherCaller = createCaller();
    await requestAndGuessCodes(() => otherCaller);

    await createCaller().requestCode();

    expect(readLastCode()).toMatch(/^\d{6}$/);
  });

  it("compares at most 50 six-digit attempts from all addresses", async () => {
    expect(await requestAndGuessCodes(createCaller)).toBe(MAX_ACCOUNT_ATTEMPT_COUNT);
  });

  describe("after the account's attempts are used", () => {
    beforeEach(async () => {
      await requestAndGuessCodes(createCaller);
    });

    it("returns 429 with the length of the long code", async () => {
      expect(await createCaller().requestCode()).toMatchObject({
        status: 429,
        error: { codeLength: LONG_SIGN_IN_CODE_LENGTH },
      });
    });

    it("accepts the long code, also after incorrect ones", async () => {
      const owner = createCaller();
      const incorrectCode = "0".repeat(LONG_SIGN_IN_CODE_LENGTH);
      await Promise.all(range(10).map(() => owner.verifyCode(incorrectCode)));

      expect((await owner.verifyCode(readLastCode())).status).toBe(200);
    });
  });

  it("limits the emails that many addresses can cause", async () => {
    const sendEmail = vi.spyOn(server.mailer, "sendEmail");

    await Promise.all(range(MAX_ACCOUNT_EMAIL_COUNT + 5).map(() => createCaller().requestCode()));

    expect(sendEmail).toHaveBeenCalledTimes(MAX_ACCOUNT_EMAIL_COUNT);
  });

  it("emails a code beyond the limit when the last one is unusable", async () => {
    const caller = createCaller();
    await Promise.all(range(MAX_ADDRESS_EMAIL_COUNT).map(caller.requestCode));
    await sendIncorrectCodes(caller);

    await caller.requestCode();

    expect((await caller.verifyCode(readLastCode())).status).toBe(200);
  });

  describe("when SMTP refuses the email", () => {
    async function requestRefusedCodes(caller, requestCount) {
      vi.spyOn(server.logger, "error").mockReturnValue();
      const sendEmail = vi.spyOn(server.mailer, "sendEmail").mockRejectedValue(new Error("421"));
      await Promise.all(range(requestCount).map(caller.requestCode));
      sendEmail.mockRestore();
    }

    it("does not count the code", async () => {
      const caller = createCaller();
      await requestRefusedCodes(caller, MAX_ADDRESS_EMAIL_COUNT);
      await caller.requestCode();

      expect((await caller.requestCode()).status).toBe(204);
    });

    it("keeps the previous code valid", async () => {
      const caller = createCaller();
      await caller.requestCode();

      await requestRefusedCodes(caller, 1);

      expect((await caller.verifyCode(readLastCode())).status).toBe(200);
    });
  });
});
