import { stringify } from 'csv-stringify/sync';
import { buildManifestText } from './buildManifestText.js';

export function renderManifestCsv(manifest) {
  const { heading, notice, orderDetails, columnTitles, people } = buildManifestText(manifest);
  const rows = [[heading, notice], ...orderDetails, [], columnTitles, ...people];
  // Strict readers refuse a file whose rows differ in length.
  const paddedRows = rows.map((row) => columnTitles.map((title, index) => row[index] ?? ''));
  // Excel reads the file as UTF-8 only when it starts with a byte order mark.
  return stringify(paddedRows, { bom: true, escape_formulas: true });
}
