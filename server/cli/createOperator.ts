import { z } from "zod";

import { nameSchema, operatorSchema } from "@shared/schemas/accounts";
import { emailSchema } from "@shared/schemas/common";

import { parseOptions } from "./parseOptions";
import { runCommand, withDatabase } from "./runCommand";
import { createOperator } from "../features/operators/service";
import { knownCurrencySchema, timeZoneSchema } from "../features/operators/validation";

const optionsSchema = z.object({
  name: nameSchema.describe('The name on tickets, such as "Harbour Parking"'),
  "admin-email": emailSchema.describe("The email address with which the administrator signs in"),
  "admin-name": nameSchema.describe("The administrator's name"),
  "time-zone": timeZoneSchema.describe("An IANA time zone, such as Europe/London"),
  currency: knownCurrencySchema.describe("An ISO 4217 currency code, such as GBP"),
  region: operatorSchema.shape.defaultRegion.describe("The region of most plates, such as GB"),
});

runCommand(async () => {
  const options = parseOptions({
    name: "operator:create",
    summary: "Creates an operator and its first administrator. All six options are required.",
    optionsSchema,
  });
  const operator = {
    name: options.name,
    timeZone: options["time-zone"],
    currency: options.currency,
    defaultRegion: options.region,
  };
  const administrator = { name: options["admin-name"], email: options["admin-email"] };

  const operatorId = await withDatabase((database) =>
    createOperator(database, operator, administrator),
  );
  console.log(`Created operator ${operatorId}. ${options["admin-email"]} can sign in at /admin.`);
});
