import { z } from "zod";

import { CONSOLE_API_PATH } from "./collection";
import { operatorSchema } from "../accounts";
import { createTextSchema } from "../common";
import { defineEndpoint } from "../endpoint";
import { noticeWordingSchema, postalAddressSchema } from "../noticeFormat";

/** Short enough for a ticket's QR code. */
const MAX_URL_LENGTH = 200;

const webUrlSchema = createTextSchema(MAX_URL_LENGTH).check(
  z.url({ protocol: /^https?$/, error: "Enter an address that starts with https:// or http://" }),
);

/** A ticket appends `/charges/<id>` to this URL. */
const portalUrlSchema = webUrlSchema
  .refine((url) => !/[?#]/.test(url), "Enter an address without ? or #")
  .overwrite((url) => url.replace(/\/$/, ""));

export const operatorSettingsSchema = operatorSchema
  .omit({ id: true })
  .extend({
    postalAddress: postalAddressSchema,
    portalUrl: portalUrlSchema.nullable(),
    paymentUrl: webUrlSchema.nullable(),
    noticeWording: noticeWordingSchema,
  })
  .refine(
    ({ discountPercent, discountDays }) => (discountPercent === null) === (discountDays === null),
    {
      path: ["discountDays"],
      error: "Enter both the discount and its days, or neither",
    },
  );
export type OperatorSettings = z.infer<typeof operatorSettingsSchema>;

const operatorDetailsSchema = operatorSchema.extend({ defaultPortalUrl: z.string() });
export type OperatorDetails = z.infer<typeof operatorDetailsSchema>;

export const getOperatorEndpoint = defineEndpoint({
  method: "get",
  path: `${CONSOLE_API_PATH}/operator`,
  summary: "Get the operator's settings",
  access: "administrator",
  response: operatorDetailsSchema,
});

export const updateOperatorEndpoint = defineEndpoint({
  ...getOperatorEndpoint,
  method: "patch",
  summary: "Change the operator's settings",
  body: z.object(operatorSettingsSchema.shape).partial(),
});
