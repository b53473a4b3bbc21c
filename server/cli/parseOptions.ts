import { parseArgs } from "node:util";

import { mapValues } from "es-toolkit";
import type { z } from "zod";

interface Command<Shape extends Record<string, z.ZodType>> {
  /** The name of the npm script. */
  name: string;
  summary: string;
  /** One string field for each option. Its description is the option's help text. */
  optionsSchema: z.ZodObject<Shape>;
}

const OPTION_COLUMN_WIDTH = 16;

function formatOptionLine(name: string, text = ""): string {
  return `  ${`--${name}`.padEnd(OPTION_COLUMN_WIDTH)}${text}`;
}

function formatUsage({ name, summary, optionsSchema }: Command<Record<string, z.ZodType>>): string {
  const optionLines = Object.entries(optionsSchema.shape).map(([optionName, { description }]) =>
    formatOptionLine(optionName, description),
  );
  const helpLine = formatOptionLine("help", "Print this text");
  const options = ["Options:", ...optionLines, helpLine].join("\n");
  return [`Usage: npm run ${name} -- [options]`, summary, options].join("\n\n");
}

/**
 * Returns the process's options. For `--help` it prints the usage and exits, and for a missing or
 * invalid option it throws an error that names each one.
 */
export function parseOptions<Shape extends Record<string, z.ZodType>>(
  command: Command<Shape>,
): z.output<z.ZodObject<Shape>> {
  const shape: z.ZodRawShape = command.optionsSchema.shape;
  const stringOptions = mapValues(shape, () => ({ type: "string" as const }));
  const values: Record<string, unknown> = parseArgs({
    options: { ...stringOptions, help: { type: "boolean", short: "h" } },
  }).values;
  if (values.help) {
    console.log(formatUsage(command));
    process.exit(0);
  }

  const result = command.optionsSchema.safeParse(values);
  if (result.success) return result.data;
  const errorLines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in values ? `--${name}: ${message}` : `--${name} is required`;
  });
  throw new Error([...errorLines, "", formatUsage(command)].join("\n"));
}
