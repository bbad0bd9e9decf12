import { tz } from '@date-fns/tz';
import { addDays, setHours, startOfDay, subHours } from 'date-fns';
import { differenceBy, sumBy } from 'lodash-es';
import { getTimeZone } from '../../src/modules/opportunities/getTimeZone.js';
import { buildTermColumns } from '../../src/modules/opportunities/terms.js';
import { APPLICATION_NOTES, POSTINGS_BY_COMPANY } from './opportunityPostings.js';

const DEFAULT_HOURS = [8, 17];

function buildOpportunityRow(clock, company, posting) {
  const { days, hours = DEFAULT_HOURS, status = 'open', location, positions } = posting;
  const today = startOfDay(clock.now(), { in: tz(getTimeZone(location)) });
  const [startsAt, endsAt] = days.map(
    (dayOffset, index) => new Date(setHours(addDays(today, dayOffset), hours[index])),
  );
  return {
    ...buildTermColumns({
      region: company.region,
      positionsNeeded: sumBy(positions, 'count'),
      ...posting,
      startsAt,
      endsAt,
    }),
    companyId: company.id,
    status,
    createdBy: company.owner.id,
    createdAt: addDays(clock.now(), Math.min(days[0], 0) - 5),
  };
}

function buildApplicationRows(clock, opportunity, applicants) {
  return applicants.map((applicant, index) => {
    const isApplied = index % 4 !== 3;
    return {
      opportunityId: opportunity.id,
      userId: applicant.id,
      type: isApplied ? 'applied' : 'interested',
      status: !opportunity.urgent && index % 4 === 1 ? 'accepted' : 'pending',
      note: isApplied ? APPLICATION_NOTES[index % APPLICATION_NOTES.length] : '',
      sharePhone: isApplied,
      createdAt: subHours(clock.now(), 2 + index * 9),
    };
  });
}

/** Fills the board. Workers outside the Juniper Ridge roster apply, and so does the squad boss. */
export async function seedOpportunities({ database, clock }, people) {
  const { companies, users, workers, juniperMembers } = people;
  const postings = Object.entries(POSTINGS_BY_COMPANY).flatMap(([companyKey, companyPostings]) =>
    companyPostings.map((posting) => ({ ...posting, company: companies[companyKey] })),
  );
  const opportunities = await database('opportunities')
    .insert(postings.map((posting) => buildOpportunityRow(clock, posting.company, posting)))
    .returning(['id', 'urgent']);

  const jobSeekers = differenceBy(workers, [...juniperMembers, users.firstYear], 'id');
  const applicationRows = postings.flatMap(({ applicantCount = 0, hasSquadBossApplied }, index) => {
    const rotatedSeekers = [...jobSeekers.slice(index), ...jobSeekers.slice(0, index)];
    const applicants = rotatedSeekers.slice(0, applicantCount);
    if (hasSquadBossApplied) applicants.push(users.squadBoss);
    return buildApplicationRows(clock, opportunities[index], applicants);
  });
  await database('applications').insert(applicationRows);
}
