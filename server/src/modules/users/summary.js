import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';

export const userSummarySchema = z
  .strictObject({ id: idSchema, displayName: z.string(), photoKey: idSchema.nullable() })
  .meta({ id: 'UserSummary' });

/** Selects the joined `table` row as a UserSummary in `field`; null without a row. */
export function selectUserSummary(database, { table = 'users', field = 'user' } = {}) {
  return database.raw(
    `case when :id: is not null then json_build_object(
       'id', :id: , 'displayName', :displayName: , 'photoKey', :photoKey:
     ) end as :field:`,
    {
      id: `${table}.id`,
      displayName: `${table}.displayName`,
      photoKey: `${table}.photoKey`,
      field,
    },
  );
}
