export function importFile(company, content, query = {}) {
  return company.owner.api
    .post(`/companies/${company.id}/roster-imports`)
    .query(query)
    .type('text/csv')
    .send(Buffer.from(content));
}

export function importText(company, text) {
  return company.owner.api.post(`/companies/${company.id}/roster-imports`, { text });
}

export function buildCsv(rowCount) {
  const rows = Array.from({ length: rowCount }, (_, index) => `W ${index},w${index}@example.com`);
  return ['Name,Email', ...rows].join('\n');
}
