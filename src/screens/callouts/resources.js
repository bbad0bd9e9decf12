import { CREW_TEMPLATES } from '../../utils/catalog';
import { getCrewPositions } from './positions';

// A resource is what dispatch orders: `{ id, name, positions, crewId? }`, a named crew or a template.

export function listTemplateResources(language) {
  return CREW_TEMPLATES.map(({ code, title, positions }) => ({
    id: code,
    name: title[language],
    positions,
  }));
}

export function buildCrewResource(crew) {
  return { id: crew.id, name: crew.name, positions: getCrewPositions(crew), crewId: crew.id };
}
