import { ApiError } from "./api";
import { getErrorMessage } from "./errors";

describe("getErrorMessage", () => {
  it("rounds the delay of a rate limit up to whole minutes", () => {
    const error = new ApiError({ code: "rate_limited", message: "Too many requests" }, 61);

    expect(getErrorMessage(error)).toBe("Too many attempts. Try again in 2 minutes.");
  });
});
