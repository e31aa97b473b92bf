import { sql } from 'kysely';
import { z } from 'zod/v3';

import { BackupError, storedPathSchema } from '@/domain/backup';
import { getKeys } from '@/domain/collections';
import { REGIONS } from '@/domain/company';
import { DATE_FORMATS } from '@/domain/dates';
import { ATTACHMENT_CATEGORY_LABELS } from '@/domain/files';
import { CONTROL_TYPE_LABELS, HAZARD_CATEGORY_LABELS } from '@/domain/hazards';
import { PPE_LABELS } from '@/domain/ppe';
import {
  calendarDateSchema,
  createKeyListSchema,
  createKeySchema,
  integerSchema,
  timestampSchema,
} from '@/domain/schemas';
import { SECTION_LABELS } from '@/domain/sections';
import { EXPOSURE_ROUTE_LABELS, GHS_CLASS_LABELS } from '@/domain/substances';
import { HIGH_RISK_WORK_LABELS } from '@/domain/swms';
import type { TemplateContent } from '@/domain/templates';
import { WIZARD_STEP_LABELS } from '@/domain/wizardSteps';

import type { Database, Tables } from '../schema';
import { aggregatePages } from './tablePages';

/** The table's CHECK constraint has already proved that the text is JSON. */
const jsonText = (schema: z.ZodType) => z.preprocess((text) => JSON.parse(String(text)), schema);

const PATH_NUMBER = String.raw`(?:[ ,]*-?\d+(?:\.\d+)?(?![\d.]))`;
const PATH_SEGMENT = new RegExp(`[ML]${PATH_NUMBER}{2}|Q${PATH_NUMBER}{4}|C${PATH_NUMBER}{6}|Z| `, 'gi');

/** Android's SVG renderer throws on malformed path data. */
const signaturePath = z.string().refine((path) => /^(M|$)/i.test(path) && path.replace(PATH_SEGMENT, '') === '');

const texts = z.array(z.string());
const date = calendarDateSchema.nullable();

const hazardChoices = {
  category: createKeySchema(HAZARD_CATEGORY_LABELS),
  atRisk: texts,
  controlTypes: createKeyListSchema(CONTROL_TYPE_LABELS),
  ppe: createKeyListSchema(PPE_LABELS),
};
const substanceChoices = {
  ghsClasses: createKeyListSchema(GHS_CLASS_LABELS),
  exposureRoutes: createKeyListSchema(EXPOSURE_ROUTE_LABELS),
};

const templateContent: z.ZodType<TemplateContent> = z.object({
  scope: z.string(),
  steps: texts,
  hazards: z.array(
    z.object({
      ...hazardChoices,
      id: z.string(),
      templateId: z.string().nullable(),
      title: z.string(),
      harm: z.string(),
      controls: z.string(),
      synonyms: z.string(),
      stepIndexes: z.array(integerSchema),
    }),
  ),
  sections: z.record(createKeySchema(SECTION_LABELS), z.string()),
  ppe: createKeyListSchema(PPE_LABELS),
  customPpe: texts,
  substances: z.array(
    z.object({
      ...substanceChoices,
      product: z.string(),
      usage: z.string(),
      controls: z.string(),
      firstAid: z.string(),
    }),
  ),
  highRiskWork: createKeyListSchema(HIGH_RISK_WORK_LABELS),
});

const storedFileColumns = { filePath: storedPathSchema, thumbnailPath: storedPathSchema.nullable() };
const evidenceColumns = { ...storedFileColumns, issuedOn: date, expiresOn: date };
const hazardColumns = {
  category: hazardChoices.category,
  atRisk: jsonText(hazardChoices.atRisk),
  controlTypes: jsonText(hazardChoices.controlTypes),
  ppe: jsonText(hazardChoices.ppe),
};

/** The rules that a table's types and CHECK constraints do not enforce. The type requires an entry for each table. */
const COLUMN_SCHEMAS: { [Table in keyof Tables]: Partial<Record<keyof Tables[Table], z.ZodType>> } = {
  appState: { lastSequence: integerSchema },
  company: {
    logoPath: storedPathSchema.nullable(),
    region: createKeySchema(REGIONS),
    dateFormat: z.enum(DATE_FORMATS),
    accentColor: z.string().regex(/^#[0-9a-f]{6}$/i),
  },
  workers: {},
  evidenceItems: evidenceColumns,
  hazardTemplates: hazardColumns,
  savedTemplates: { createdAt: timestampSchema, content: jsonText(templateContent) },
  sharePresets: { categories: jsonText(createKeyListSchema(ATTACHMENT_CATEGORY_LABELS)) },
  documentSeries: { sequence: integerSchema, lastIssuedVersion: integerSchema },
  documents: {
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    currentStepKey: createKeySchema(WIZARD_STEP_LABELS),
    startDate: date,
    endDate: date,
    reviewDate: date,
    givenToContractorOn: date,
    authoredOn: date,
    reviewedOn: date,
    approvedOn: date,
    ppe: jsonText(createKeyListSchema(PPE_LABELS)),
    customPpe: jsonText(texts),
    highRiskWork: jsonText(createKeyListSchema(HIGH_RISK_WORK_LABELS)),
    previousJobTerms: jsonText(texts),
  },
  sectionEntries: { sectionKey: createKeySchema(SECTION_LABELS) },
  methodSteps: {},
  hazardEntries: { ...hazardColumns, actionDueOn: date },
  hazardStepLinks: {},
  documentWorkers: {},
  documentEvidence: {},
  workerSnapshots: {},
  evidenceSnapshots: evidenceColumns,
  attachments: { ...storedFileColumns, addedAt: timestampSchema },
  substances: {
    ghsClasses: jsonText(substanceChoices.ghsClasses),
    exposureRoutes: jsonText(substanceChoices.exposureRoutes),
  },
  signatures: { signaturePath, signedAt: timestampSchema },
  briefings: { briefedOn: date, signaturePath: signaturePath.nullable(), signedAt: timestampSchema.nullable() },
};

/** Most values repeat across documents, so SQLite reduces each page to the distinct values of each column. */
async function validateTable(database: Database, table: string, schemas: Record<string, z.ZodType>): Promise<void> {
  const columns = Object.entries(schemas);
  if (columns.length === 0) return;
  const pageSchema = z.object(Object.fromEntries(columns.map(([column, schema]) => [column, z.array(schema)])));
  const properties = columns.map(([column]) => sql`${sql.lit(column)}, json_group_array(DISTINCT ${sql.id(column)})`);

  await aggregatePages(database, table, sql`json_object(${sql.join(properties)})`, ({ json }) => {
    const { error } = pageSchema.safeParse(JSON.parse(json));
    if (error) throw new BackupError('InvalidRows', `Invalid value in table=${table}: ${error.message}`);
  });
}

/** Throws `BackupError('InvalidRows')` when a stored value is one that the app cannot display. */
export async function validateValues(database: Database): Promise<void> {
  for (const table of getKeys(COLUMN_SCHEMAS)) await validateTable(database, table, COLUMN_SCHEMAS[table]);
}
