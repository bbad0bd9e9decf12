import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { regionSchema } from '../catalog/schemas.js';

export const companyTypeSchema = z.enum(['company', 'agency']);

export const companySummarySchema = z
  .strictObject({
    id: idSchema,
    name: z.string(),
    type: companyTypeSchema,
    region: regionSchema,
    logoKey: idSchema.nullable(),
  })
  .meta({ id: 'CompanySummary' });

/** The joined `companies` row as a CompanySummary. */
export const COMPANY_SUMMARY_SQL = `json_build_object(
  'id', companies.id, 'name', companies.name, 'type', companies.type,
  'region', companies.region, 'logoKey', companies.logo_key)`;

/** Selects COMPANY_SUMMARY_SQL as `company`; null without a row. */
export function selectCompanySummary(database) {
  return database.raw(
    `case when companies.id is not null then ${COMPANY_SUMMARY_SQL} end as company`,
  );
}
