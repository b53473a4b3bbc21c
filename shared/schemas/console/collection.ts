import { z } from "zod";

import { createPageSchema, createTextSchema, idParamsSchema, idSchema, type Page } from "../common";
import { type Endpoint, PATH_PREFIXES } from "../endpoint";

export const CONSOLE_PATH = "/admin";
export const CONSOLE_API_PATH = PATH_PREFIXES.administrator;
export const TABLE_PAGE_SIZE = 50;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_BULK_ITEM_COUNT = 1000;

const itemStateSchema = z.enum(["current", "archived"]);
export type ItemState = z.infer<typeof itemStateSchema>;

/** With an `id`, a repeated request to create a record returns that record instead of another. */
export const clientIdFields = { id: idSchema.optional() };

export const bulkBodySchema = z.object({ ids: z.array(idSchema).min(1).max(MAX_BULK_ITEM_COUNT) });
const bulkResponseSchema = z.object({ changedCount: z.int() });

const tableQuerySchema = z.object({
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
  state: itemStateSchema.optional(),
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

export type BulkEndpoint = ConsoleEndpoint & {
  body: typeof bulkBodySchema;
  response: typeof bulkResponseSchema;
};

type ValuesSchema<Values> = z.ZodType<Values, Values> & Pick<z.ZodObject, "shape">;
type CreationSchema<Values> = z.ZodType<Values & { id?: string }, Values & { id?: string }>;

export interface CollectionEndpoints<Item, Values> {
  valuesSchema: ValuesSchema<Values>;
  list: TableEndpoint<Item>;
  create: ConsoleEndpoint & { body: CreationSchema<Values>; response: z.ZodType<Item> };
  update: ItemEndpoint & { body: z.ZodType<object, object>; response: z.ZodType<Item> };
  archive: ItemEndpoint;
  bulkArchive: BulkEndpoint;
  restore?: BulkEndpoint;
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
  valuesSchema: ValuesSchema<Values>;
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
}: CollectionDefinition<Item, Values>): Required<CollectionEndpoints<Item, Values>> {
  const list = defineTableEndpoint(name, itemSchema);
  const { path, access } = list;
  const itemOptions = { path: `${path}/:id`, access, params: idParamsSchema };
  const bulkOptions = {
    method: "post",
    access,
    body: bulkBodySchema,
    response: bulkResponseSchema,
  } as const;
  // Zod's types cannot extend an object whose fields are generic.
  const creationSchema: z.ZodType = (valuesSchema as z.ZodType as z.ZodObject).safeExtend(
    clientIdFields,
  );
  return {
    valuesSchema,
    list,
    create: {
      method: "post",
      path,
      summary: `Create a ${itemName}`,
      access,
      body: creationSchema as CreationSchema<Values>,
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
    bulkArchive: {
      ...bulkOptions,
      path: `${path}/archive`,
      summary: `${archiveSummary} for each id`,
    },
    restore: {
      ...bulkOptions,
      path: `${path}/restore`,
      summary: `Restore a ${itemName} for each id`,
    },
  };
}
