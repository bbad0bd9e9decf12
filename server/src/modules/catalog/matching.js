import { catalog } from './catalog.js';

const TRAINEE_SUFFIX_PATTERN = /\s*(\(\s*(t|trainee)\s*\)|[\s-](t|trainee|aprendiz))$/i;
// "S130/190" or "S-130/S-190/L-180": a part without letters takes those of the first part.
const COURSE_LIST_PATTERN = /^([a-z]+)\d{3}([/,&+][a-z]*\d{3})+$/;

function normalizeName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Pd}():]/gu, '');
}

const codeByName = new Map(
  catalog.certifications.flatMap(({ code, title, aliases }) =>
    [code, title.en, title.es, `${code} ${title.en}`, `${title.en} ${code}`, ...aliases].map(
      (name) => [normalizeName(name), code],
    ),
  ),
);
const catalogCodes = new Set(codeByName.values());

/** Returns one key per certification that `name` lists: its catalog code or its normalized name. */
export function resolveKeys(name) {
  const normalizedName = normalizeName(name);
  const [, prefix] = COURSE_LIST_PATTERN.exec(normalizedName) ?? [];
  const names = prefix
    ? normalizedName.split(/[/,&+]/).map((part) => (/^\d/.test(part) ? prefix + part : part))
    : [normalizedName];
  return names.map((part) => codeByName.get(part) ?? part);
}

/** Describes a certification name. `matchKeys` are the requirement keys that it meets. */
export function resolveCertification(name) {
  const isTrainee = TRAINEE_SUFFIX_PATTERN.test(name);
  const keys = resolveKeys(name.replace(TRAINEE_SUFFIX_PATTERN, ''));
  return {
    code: keys.length === 1 && catalogCodes.has(keys[0]) ? keys[0] : null,
    isTrainee,
    matchKeys: isTrainee ? [] : keys,
  };
}

/**
 * Lists the `requirements` that `certifications` do not meet through `lastDate`. `name` is the
 * catalog code, or the requirement as typed. `expiresOn` is null when no copy is held at all.
 *
 * @param {{ matchKeys: string[], expiresOn: string | null }[]} certifications
 * @returns {{ name: string, expiresOn: string | null }[]}
 */
export function findUnmetRequirements(certifications, requirements, lastDate) {
  const unmetByKey = new Map();
  for (const requirement of requirements) {
    for (const key of resolveKeys(requirement)) {
      const expiryDates = certifications
        .filter(({ matchKeys }) => matchKeys.includes(key))
        .map(({ expiresOn }) => expiresOn);
      if (expiryDates.some((expiresOn) => expiresOn === null || expiresOn >= lastDate)) continue;

      const name = catalogCodes.has(key) ? key : requirement;
      unmetByKey.set(key, { name, expiresOn: expiryDates.sort().at(-1) ?? null });
    }
  }
  return [...unmetByKey.values()];
}
