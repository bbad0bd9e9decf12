import { createValidationError } from './ApiError.js';

/** Returns the path of the first string that PostgreSQL cannot store, or null. */
function findUnstorableText(value, path) {
  if (typeof value === 'string') {
    return value.includes('\0') || !value.isWellFormed() ? path : null;
  }
  if (value === null || typeof value !== 'object') return null;

  for (const [key, child] of Object.entries(value)) {
    const childPath = findUnstorableText(child, [...path, key]);
    if (childPath) return childPath;
  }
  return null;
}

/** Replaces a union issue with those of its first option, so that `allowNull` keeps field paths. */
function expandUnionIssue(issue) {
  if (!issue.errors?.length) return issue;
  return issue.errors[0].map((child) => ({ ...child, path: [...issue.path, ...child.path] }));
}

/** Parses the `params`, `query` or `body` of a request, or throws a 400 that names the fields. */
export function parseInput(schema, input, inputName) {
  const formatPath = (path) => path.join('.') || inputName;

  const result = schema.safeParse(input);
  if (!result.success) {
    const entries = result.error.issues
      .flatMap(expandUnionIssue)
      .map((issue) => [formatPath(issue.path), issue.message]);
    throw createValidationError(Object.fromEntries(entries));
  }

  const unstorablePath = findUnstorableText(result.data, []);
  if (unstorablePath) {
    throw createValidationError({
      [formatPath(unstorablePath)]: 'must not contain a NUL character or an unpaired surrogate',
    });
  }
  return result.data;
}
