import * as core from '@countersign/core';
import { z } from 'zod';

/** Every kind of answer that is kept on the device. */
const CACHED_SCHEMAS = [
  core.Category,
  core.ListedCostCentre,
  core.DelegationView,
  core.ExchangeRate,
  core.ExpectedDelivery,
  core.Home,
  core.ListedFile,
  core.ListedRequest,
  core.MailChoice,
  core.Notification,
  core.RequestDetail,
  core.Session,
  core.Supplier,
  core.User,
];

function outline(schema: unknown): unknown {
  if (schema instanceof z.ZodObject) return Object.entries(schema.shape).map(([name, part]) => [name, outline(part)]);
  if (schema instanceof z.ZodRecord) return [outline(schema.keyType), outline(schema.valueType)];
  if (schema instanceof z.ZodEnum) return schema.options;
  if (schema instanceof z.ZodArray || schema instanceof z.ZodOptional || schema instanceof z.ZodNullable)
    return [schema.type, outline(schema.unwrap())];
  return schema instanceof z.ZodType && schema.type;
}

/** Differs between two builds whenever they expect other fields, types or values in an answer. */
export const cacheVersion = () => JSON.stringify(CACHED_SCHEMAS.map(outline));
