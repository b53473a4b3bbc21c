import { configSchema, parseEnvironment } from "./config";

const environment = {
  DATABASE_URL: "postgres://localhost/kerbline",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "kerbline@operator.test",
  PUBLIC_URL: "https://parking.operator.test/",
  MEDIA_DIRECTORY: "media",
  PORT: "3000",
};

describe("parseEnvironment", () => {
  it.each(Object.keys(environment))("names %s when it is missing", (name) => {
    expect(() => parseEnvironment(configSchema, { ...environment, [name]: undefined })).toThrow(
      name,
    );
  });

  it("names a variable whose value is invalid", () => {
    expect(() =>
      parseEnvironment(configSchema, { ...environment, SMTP_URL: "https://mail.test" }),
    ).toThrow("SMTP_URL must be an smtp:// or smtps:// URL");
  });

  it("removes the trailing slash of PUBLIC_URL", () => {
    expect(parseEnvironment(configSchema, environment).PUBLIC_URL).toBe(
      "https://parking.operator.test",
    );
  });
});

describe("TRUSTED_PROXIES", () => {
  function parseTrustedProxies(text: string) {
    return parseEnvironment(configSchema, { ...environment, TRUSTED_PROXIES: text })
      .TRUSTED_PROXIES;
  }

  it("converts digits to the number that Express reads as a count of proxies", () => {
    expect(parseTrustedProxies("1")).toBe(1);
  });

  it.each(["10.0.0.7", "loopback, 10.0.0.0/8", "fd00::/8"])("accepts %s", (text) => {
    expect(parseTrustedProxies(text)).toBe(text);
  });

  it.each(["true", "1,2", "10.1", "proxy.internal"])("refuses %s", (text) => {
    expect(() => parseTrustedProxies(text)).toThrow("TRUSTED_PROXIES must be a number of proxies");
  });
});
