export const DEMO_PASSWORD = 'handline-demo';

export const DEMO_ACCOUNTS = {
  owner: { email: 'owner@example.com', description: 'Owner of Juniper Ridge Fire' },
  squadBoss: {
    email: 'marisol@example.com',
    description: 'Squad boss on two rosters, with an offer',
  },
  assigned: { email: 'ada@example.com', description: 'Firefighter with an accepted assignment' },
  firstYear: { email: 'mateo@example.com', description: 'First-year firefighter, in Spanish' },
};
