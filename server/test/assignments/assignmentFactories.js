import { addDays, subDays } from 'date-fns';

/** Assignment factories on top of those that setUpServer returns. */
export function createAssignmentFactories(testServer) {
  const { server, createCompany, createMember, createOffer, createUrgentOpportunity } = testServer;

  /** Returns a filled opportunity that reports tomorrow, with its `company` and `owner`. */
  async function createIncident({ company: existingCompany, ...overrides } = {}) {
    const company = existingCompany ?? (await createCompany());
    const opportunity = await createUrgentOpportunity(company, { status: 'filled', ...overrides });
    return { ...opportunity, company, owner: company.owner };
  }

  function createRunningIncident(overrides) {
    const now = server.context.clock.now();
    return createIncident({ startsAt: subDays(now, 5), endsAt: addDays(now, 9), ...overrides });
  }

  function createAssignment(opportunity, user, overrides) {
    const answeredAt = server.context.clock.now();
    return createOffer(opportunity, user, { status: 'accepted', answeredAt, ...overrides });
  }

  /** Returns a new member of the incident's company with the `offerId` of their assignment. */
  async function createCrewMember(incident, { positionCode, ...overrides } = {}) {
    const member = await createMember(incident.company, overrides);
    const offer = await createAssignment(incident, member, { positionCode });
    return { ...member, offerId: offer.id };
  }

  return { createIncident, createRunningIncident, createAssignment, createCrewMember };
}

export async function getAssignment(member) {
  return (await member.api.get(`/assignments/${member.offerId}`).expect(200)).body;
}

export async function getIncident({ id, owner }) {
  return (await owner.api.get(`/opportunities/${id}/incident`).expect(200)).body;
}

export function releaseMember({ id, owner }, member) {
  return owner.api.post(`/opportunities/${id}/incident/release`, { offerIds: [member.offerId] });
}
