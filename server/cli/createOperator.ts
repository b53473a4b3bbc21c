import { parseArgs } from "node:util";

import { mapValues } from "es-toolkit";
import { z } from "zod";

import { nameSchema, operatorSchema } from "@shared/schemas/accounts";
import { emailSchema } from "@shared/schemas/common";

import { runDatabaseCommand } from "./runCommand";
import { createOperator } from "../features/operators/service";
import { knownCurrencySchema, timeZoneSchema } from "../features/operators/validation";
import { parseInput } from "../http/parseInput";

const optionsSchema = z.object({
  name: nameSchema,
  "admin-email": emailSchema,
  "admin-name": nameSchema,
  "time-zone": timeZoneSchema,
  currency: knownCurrencySchema,
  region: operatorSchema.shape.defaultRegion,
});

runDatabaseCommand(async (database) => {
  const { values } = parseArgs({
    options: mapValues(optionsSchema.shape, () => ({ type: "string" as const })),
  });
  const options = parseInput(optionsSchema, values, "options");

  const operatorId = await createOperator(
    database,
    {
      name: options.name,
      timeZone: options["time-zone"],
      currency: options.currency,
      defaultRegion: options.region,
    },
    { name: options["admin-name"], email: options["admin-email"] },
  );
  console.log(`Created operator ${operatorId}. ${options["admin-email"]} can sign in at /admin.`);
});
