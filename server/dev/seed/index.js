import { runTransaction } from '../../src/database/runTransaction.js';
import { seedAssignments } from './seedAssignments.js';
import { seedCallouts } from './seedCallouts.js';
import { seedCompanyMedia } from './seedCompanyMedia.js';
import { renderScenes } from './seedFiles.js';
import { seedGear } from './seedGear.js';
import { seedNotifications } from './seedNotifications.js';
import { seedOffers } from './seedOffers.js';
import { seedOpportunities } from './seedOpportunities.js';
import { seedPeople } from './seedPeople.js';
import { seedPosts } from './seedPosts.js';
import { seedProfiles } from './seedProfiles.js';
import { seedRosters } from './seedRosters.js';

const SEED_STEPS = [
  seedRosters,
  seedProfiles,
  seedCompanyMedia,
  seedOpportunities,
  seedCallouts,
  seedOffers,
  seedAssignments,
  seedPosts,
  seedGear,
  seedNotifications,
];

/** Fills an empty database with a demo season that is dated relative to the clock. */
export function seedDatabase(outerContext) {
  return runTransaction(outerContext, async (context) => {
    const [people] = await Promise.all([seedPeople(context), renderScenes()]);
    for (const seedStep of SEED_STEPS) await seedStep(context, people);
  });
}
