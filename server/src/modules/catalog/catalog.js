import { readFileSync } from 'node:fs';

/**
 * Certifications, regions and crew templates. Position codes and titles follow the National
 * Wildfire Coordinating Group's position catalog. `npm run generate` copies the file to the app.
 */
export const catalog = JSON.parse(readFileSync(new URL('catalog.json', import.meta.url), 'utf8'));
