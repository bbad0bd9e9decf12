import { deburr } from 'lodash-es';

// The patterns match a heading in lower case without accents, spaces or punctuation.
const EMAIL_HEADING =
  /^(work|personal|primary|home|employee|direccionde)?(e?mails?|correos?(electronicos?)?)(address(es)?)?1?$/;
const FULL_NAME_HEADING = /^((full|display|employee|member|firefighter)?name|nombrecompleto)$/;
const FIRST_NAME_HEADING = /^(first(name)?|givenname|nombres?)$/;
const LAST_NAME_HEADING = /^(last(name)?|surname|familyname|apellidos?)$/;

function normalizeHeading(cell) {
  return deburr(cell)
    .toLowerCase()
    .replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

/** Returns the email and name column indexes when `cells` is a header row, else null. */
export function findHeaderColumns(cells) {
  if (cells.some((cell) => cell.includes('@'))) return null;

  const headings = cells.map(normalizeHeading);
  const findColumn = (pattern) => headings.findIndex((heading) => pattern.test(heading));
  const emailIndex = findColumn(EMAIL_HEADING);
  if (emailIndex === -1) return null;

  const fullNameIndex = findColumn(FULL_NAME_HEADING);
  const nameIndexes =
    fullNameIndex === -1
      ? [findColumn(FIRST_NAME_HEADING), findColumn(LAST_NAME_HEADING)]
      : [fullNameIndex];
  return { emailIndex, nameIndexes };
}
