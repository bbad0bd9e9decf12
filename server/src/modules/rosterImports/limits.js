import { ApiError } from '../../http/ApiError.js';

const MAX_ROW_COUNT = 2000;
export const MAX_FILE_MEGABYTES = 1;

export function requireRowLimit(rowCount) {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new ApiError(413, 'import_too_many_rows', `at most ${MAX_ROW_COUNT} rows are allowed`, {
    params: { maxRowCount: MAX_ROW_COUNT },
  });
}
