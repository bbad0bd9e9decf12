import { z } from 'zod';
import { catalog } from './catalog.js';

const positionCodes = catalog.certifications
  .filter((entry) => entry.category === 'position')
  .map((entry) => entry.code);

export const positionCodeSchema = z.enum(positionCodes).meta({ id: 'PositionCode' });
export const regionSchema = z.enum(catalog.regions.map(({ code }) => code)).meta({ id: 'Region' });
