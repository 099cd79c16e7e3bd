import * as core from '@countersign/core';
import * as z from 'zod';

export type JsonSchema = z.core.JSONSchema.BaseSchema;

/** Answers that many routes share. Generated clients get a type of each name. */
const COMPONENTS: Record<string, z.ZodType> = {
  Problem: core.Problem,
  Amount: core.AmountSchema,
  Named: core.Named,
  RequestRow: core.RequestRow,
  RequestDetail: core.RequestDetail,
  Line: core.LineView,
  Offer: core.OfferView,
  Order: core.OrderView,
  Delivery: core.DeliveryView,
  Return: core.ReturnView,
  ExpectedDelivery: core.ExpectedDelivery,
  Finance: core.FinanceView,
  TimelineEntry: core.TimelineEntry,
  FileItem: core.FileItem,
  User: core.User,
  Supplier: core.Supplier,
  CostCentre: core.CostCentre,
  Company: core.Company,
  WebhookData: core.WebhookData,
  WebhookDelivery: core.WebhookDelivery,
};
const NAMES = new Map<unknown, string>(Object.entries(COMPONENTS).map(([name, schema]) => [schema, name]));

function replace(schema: JsonSchema, content: JsonSchema): void {
  for (const keyword of Object.keys(schema)) Reflect.deleteProperty(schema, keyword);
  Object.assign(schema, content);
}

const embeddable = ({ $schema: _dialect, $defs: _definitions, ...schema }: JsonSchema): JsonSchema => schema;

/** `spelledOut` is for a component's own definition. Anywhere else a component is a reference. */
export function answerSchema(root: z.core.$ZodType, { spelledOut = false } = {}): JsonSchema {
  return embeddable(
    z.toJSONSchema(root, {
      // `output` would set `additionalProperties: false`, so any field added later would break strict clients.
      io: 'input',
      override({ zodSchema, jsonSchema }) {
        const name = spelledOut && zodSchema === root ? undefined : NAMES.get(zodSchema);
        // `z.json()` refers to itself, and means no more than any value.
        if (zodSchema instanceof z.ZodRecord && zodSchema.valueType instanceof z.ZodLazy)
          jsonSchema.additionalProperties = true;
        if (name) replace(jsonSchema, { $ref: `#/components/schemas/${name}` });
      },
    }),
  );
}

export const componentSchemas = () =>
  Object.fromEntries(
    Object.entries(COMPONENTS).map(([name, schema]) => [name, answerSchema(schema, { spelledOut: true })]),
  );

export function inputSchema(root: z.core.$ZodType): JsonSchema {
  return embeddable(
    z.toJSONSchema(root, {
      io: 'input',
      unrepresentable: 'any',
      override({ zodSchema, jsonSchema }) {
        if (jsonSchema.format) delete jsonSchema.pattern;
        if (!(zodSchema instanceof z.ZodPipe)) return;
        // For lists and flags, a pipe's input is an unchecked list or text, so describe what its output expects.
        if (zodSchema.out instanceof z.ZodArray) jsonSchema.items = inputSchema(zodSchema.out.element);
        if (zodSchema.out instanceof z.ZodBoolean) jsonSchema.type = 'boolean';
      },
    }),
  );
}
