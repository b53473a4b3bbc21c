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
