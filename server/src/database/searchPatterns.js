// A trigram index cannot find one or two letters inside a word, but it can at the start of one.
const SHORT_WORD_PATTERN = /^-*([\p{Script=Latin}\d]-*){1,2}$/u;

/** Builds a LIKE pattern that matches `text` literally at any index. */
export function buildContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * Builds `{ sql, bindings }` for the condition that `columnSql`, which is normalized and has a
 * trigram index, matches `word`. The names of the bindings start with `bindingPrefix`.
 */
export function buildWordCondition(columnSql, word, bindingPrefix = 'pattern') {
  const patterns = SHORT_WORD_PATTERN.test(word)
    ? [`${word}%`, `% ${word}%`]
    : [buildContainsPattern(word)];
  const entries = patterns.map((pattern, index) => [`${bindingPrefix}_${index}`, pattern]);
  const conditions = entries.map(([name]) => `${columnSql} like normalize_search_text(:${name})`);
  return { sql: `(${conditions.join(' or ')})`, bindings: Object.fromEntries(entries) };
}
