/** Gear factories on top of those that setUpServer returns. */
export function createGearFactories({ server, insertRow, createCompany, createMember }) {
  function createGearItem(company, overrides) {
    return insertRow('gearItems', {
      companyId: company.id,
      name: 'Fire shelter',
      condition: 'good',
      createdAt: server.context.clock.now(),
      ...overrides,
    });
  }

  /** Returns a company, its owner, a member and an item that the member holds. */
  async function createIssuedItem(overrides) {
    const company = await createCompany();
    const member = await createMember(company);
    const item = await createGearItem(company, { assignedTo: member.id, ...overrides });
    return { company, owner: company.owner, member, item };
  }

  return { createGearItem, createIssuedItem };
}
