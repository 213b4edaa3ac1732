import { barFieldsSchema, getTechnicalIssueMessage, type BarFields } from '@bramble/core';
import { z } from 'zod';

import { COLUMNS, DAY_COLUMNS } from './columns';
import { createHoursCellSchema } from './hoursCell';
import type { Row } from './parseTable';
import type { RowError } from './rowErrors';

const DEFAULT_PRICE_LEVEL = 2;

/** Spreadsheets write a longitude near Greenwich with an exponent. */
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;
const TAG_SEPARATOR_PATTERN = /\s*[,;|\n]\s*/;
/** A URL can contain a comma, so punctuation separates only before a space or another URL. */
const URL_SEPARATOR_PATTERN = /\s+|[,;|](?=\s|$|https?:)/i;

export interface ParsedBar {
  line: number;
  fields: Omit<BarFields, 'neighbourhoodId'>;
  neighbourhoodName: string | null;
}

/** No valid value reaches 1,000, so a comma is always a decimal separator. */
function normaliseNumber(cell: string): string {
  return cell.replace(',', '.').replace(/^[\u2013\u2212]/, '-');
}

function normalisePrice(cell: string): string {
  return /^£+$/.test(cell) ? String(cell.length) : cell;
}

function splitUnique(cell: string, separator: RegExp): string[] {
  return [...new Set(cell.split(separator).filter(Boolean))];
}

const requiredCellSchema = z
  .string('expected a value')
  .refine((cell) => !FORMULA_ERROR_PATTERN.test(cell), 'expected a value, not a formula error');
const optionalCellSchema = requiredCellSchema.default('');
const numberCellSchema = requiredCellSchema
  .overwrite(normaliseNumber)
  .regex(NUMBER_PATTERN, 'expected a number')
  .transform(Number);

const { shape } = barFieldsSchema;

/** Converts the text of each cell, then applies the rule that saveBar has for that field. */
const cellsSchema = z.object({
  name: requiredCellSchema.overwrite((cell) => cell.replace(/\s+/g, ' ')).pipe(shape.name),
  address: requiredCellSchema
    .overwrite((cell) => cell.replace(/,? ?\n\s*/g, ', '))
    .pipe(shape.addressText),
  postcode: requiredCellSchema.pipe(shape.postcode),
  lat: numberCellSchema.pipe(shape.lat),
  lng: numberCellSchema.pipe(shape.lng),
  description: optionalCellSchema.pipe(shape.description),
  price: z
    .string()
    .overwrite(normalisePrice)
    .pipe(numberCellSchema)
    .pipe(shape.priceLevel)
    .default(DEFAULT_PRICE_LEVEL),
  tags: optionalCellSchema
    .transform((cell) => splitUnique(cell, TAG_SEPARATOR_PATTERN))
    .pipe(shape.tags),
  photos: optionalCellSchema
    .transform((cell) => splitUnique(cell, URL_SEPARATOR_PATTERN))
    .pipe(shape.photoUrls),
  neighbourhood: z.string().nullable().default(null),
  mon: createHoursCellSchema(1),
  tue: createHoursCellSchema(2),
  wed: createHoursCellSchema(3),
  thu: createHoursCellSchema(4),
  fri: createHoursCellSchema(5),
  sat: createHoursCellSchema(6),
  sun: createHoursCellSchema(0),
});

/** Returns the first issue of each invalid cell. */
function getRowErrors({ line, cells }: Row, { issues }: z.ZodError): RowError[] {
  return COLUMNS.flatMap((column) => {
    const issue = issues.find(({ path }) => path[0] === column);
    return issue ? [{ line, column, value: cells[column] ?? '', message: issue.message }] : [];
  });
}

/** Returns the bar of row, or null and at least one error. */
export function parseRow(row: Row): { bar: ParsedBar | null; errors: RowError[] } {
  const { data, error } = cellsSchema.safeParse(row.cells, { error: getTechnicalIssueMessage });
  if (error) {
    return { bar: null, errors: getRowErrors(row, error) };
  }
  const fields: ParsedBar['fields'] = {
    name: data.name,
    description: data.description,
    addressText: data.address,
    postcode: data.postcode,
    lat: data.lat,
    lng: data.lng,
    hours: DAY_COLUMNS.flatMap((column) => data[column]),
    priceLevel: data.price,
    tags: data.tags,
    photoUrls: data.photos,
    signatureDrink: null,
  };
  return { bar: { line: row.line, fields, neighbourhoodName: data.neighbourhood }, errors: [] };
}
