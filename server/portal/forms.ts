import { mapValues } from "es-toolkit";
import { z } from "zod";

/** What a template needs to draw a form: the typed text and the error of each field. */
interface FormState {
  values: Record<string, string>;
  errors: Record<string, string>;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

/** Browsers submit line breaks as CRLF. A field that is not one string counts as empty. */
const submittedTextSchema = z
  .string()
  .overwrite((text) => text.replaceAll("\r\n", "\n"))
  .catch("");
const submittedFormSchema = z.record(z.string(), submittedTextSchema).catch({});

/** Validates a URL-encoded `body`. `data` is undefined when `form` has errors. */
export function parseForm<Schema extends z.ZodObject>(
  schema: Schema,
  body: unknown,
): { form: FormState; data: z.output<Schema> | undefined } {
  const submittedValues = submittedFormSchema.parse(body);
  const values = mapValues(schema.shape, (_fieldSchema, name) => submittedValues[name] ?? "");
  const { data, error } = schema.safeParse(values);

  const errors: FormState["errors"] = {};
  for (const { path, message } of error?.issues ?? []) errors[path.join(".")] ??= message;
  return { form: { values, errors }, data };
}
