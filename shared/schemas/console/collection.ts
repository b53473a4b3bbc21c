import { z } from "zod";

import { createPageSchema, createTextSchema, idParamsSchema, type Page } from "../common";
import { type Endpoint, PATH_PREFIXES } from "../endpoint";

export const CONSOLE_PATH = "/admin";
export const CONSOLE_API_PATH = PATH_PREFIXES.administrator;
export const TABLE_PAGE_SIZE = 50;
export const MAX_SEARCH_LENGTH = 100;

const tableQuerySchema = z.object({
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  /** The number of rows to skip, so that a table can open any page. */
  cursor: z
    .string()
    .regex(/^\d{1,9}$/, "Expected a cursor that this list returned")
    .optional(),
});
export type TableQuery = z.infer<typeof tableQuerySchema>;

export interface TablePage<Item> extends Page<Item> {
  totalCount: number;
}

type ConsoleEndpoint = Pick<Endpoint, "method" | "path" | "summary"> & { access: "administrator" };
type ItemEndpoint = ConsoleEndpoint & { params: typeof idParamsSchema };

export type TableEndpoint<Item> = ConsoleEndpoint & {
  query: typeof tableQuerySchema;
  response: z.ZodType<TablePage<Item>>;
};

export interface CollectionEndpoints<Item, Values> {
  list: TableEndpoint<Item>;
  create: ConsoleEndpoint & { body: z.ZodType<Values, Values>; response: z.ZodType<Item> };
  update: ItemEndpoint & { body: z.ZodType<object, object>; response: z.ZodType<Item> };
  archive: ItemEndpoint;
}

export function defineTableEndpoint<Item>(
  name: string,
  itemSchema: z.ZodType<Item>,
): TableEndpoint<Item> {
  return {
    method: "get",
    path: `${CONSOLE_API_PATH}/${name}`,
    summary: `List or search ${name.replaceAll("-", " ")}`,
    access: "administrator",
    query: tableQuerySchema,
    response: createPageSchema(itemSchema).extend({ totalCount: z.int() }),
  };
}

interface CollectionDefinition<Item, Values> {
  /** The last segment of the collection's path. */
  name: string;
  itemName: string;
  itemSchema: z.ZodType<Item>;
  /** The body of POST. PATCH takes any subset of its fields. */
  valuesSchema: z.ZodType<Values, Values> & { shape: z.ZodRawShape };
  archiveSummary?: string;
  /** Adds the values that the body of a PATCH implies, before it is merged with the stored item. */
  completeChanges?: (changes: Record<string, unknown>) => Record<string, unknown>;
}

export function defineCollectionEndpoints<Item, Values>({
  name,
  itemName,
  itemSchema,
  valuesSchema,
  archiveSummary = `Archive a ${itemName}`,
  completeChanges = (changes) => changes,
}: CollectionDefinition<Item, Values>): CollectionEndpoints<Item, Values> {
  const list = defineTableEndpoint(name, itemSchema);
  const { path, access } = list;
  const itemOptions = { path: `${path}/:id`, access, params: idParamsSchema };
  return {
    list,
    create: {
      method: "post",
      path,
      summary: `Create a ${itemName}`,
      access,
      body: valuesSchema,
      response: itemSchema,
    },
    update: {
      ...itemOptions,
      method: "patch",
      summary: `Change a ${itemName}`,
      body: z.object(valuesSchema.shape).partial().overwrite(completeChanges),
      response: itemSchema,
    },
    archive: { ...itemOptions, method: "delete", summary: archiveSummary },
  };
}
