/**
 * Returns the `{ to, subject, text }` that a mail sender takes. A recipient without a `language`
 * gets every language, under the first subject.
 *
 * @param {Record<string, (params: object) => { subject: string, paragraphs: string[] }>} templates
 */
export function renderMail(templates, { email, language }, params) {
  const selectedTemplates = language ? [templates[language]] : Object.values(templates);
  const versions = selectedTemplates.map((renderTemplate) => renderTemplate(params));
  return {
    to: email,
    subject: versions[0].subject,
    text: versions.flatMap(({ paragraphs }) => paragraphs).join('\n\n'),
  };
}
