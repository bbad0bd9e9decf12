/** Builds a LIKE pattern that matches `text` literally at any index. */
export function buildContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
