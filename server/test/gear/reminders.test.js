import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { createGearFactories } from './gearFactories.js';

const testServer = setUpServer();
const { server, advanceClock, runJob, listNotificationEvents } = testServer;
const { createGearItem, createIssuedItem } = createGearFactories(testServer);

const TODAY = '2026-08-10';
const YESTERDAY = '2026-08-09';

const sendReminders = () => runJob('sendOverdueGearReminders');

describe('sendOverdueGearReminders', () => {
  beforeEach(() => server.context.clock.set(`${TODAY}T18:00:00Z`));

  it('sends nothing on the due date', async () => {
    const { member } = await createIssuedItem({ dueBack: TODAY });

    await sendReminders();

    expect(await listNotificationEvents(member)).toEqual([]);
  });

  it('reminds the holder once across concurrent and later sweeps', async () => {
    const { member } = await createIssuedItem({ dueBack: YESTERDAY });

    await Promise.all([sendReminders(), sendReminders(), sendReminders()]);
    advanceClock({ days: 1 });
    await sendReminders();

    expect(await listNotificationEvents(member)).toEqual(['gearOverdue']);
  });

  it("notifies the company's admins", async () => {
    const { owner } = await createIssuedItem({ dueBack: YESTERDAY });

    await sendReminders();

    expect(await listNotificationEvents(owner)).toEqual(['memberGearOverdue']);
  });

  it('sends one reminder for items with the same due date', async () => {
    const { company, member } = await createIssuedItem({ dueBack: YESTERDAY });
    await createGearItem(company, { assignedTo: member.id, dueBack: YESTERDAY });

    await sendReminders();

    expect(await listNotificationEvents(member)).toEqual(['gearOverdue']);
  });

  it('reminds again after a new due date has passed', async () => {
    const { owner, member, item } = await createIssuedItem({ dueBack: YESTERDAY });
    await sendReminders();
    await owner.api.patch(`/gear/${item.id}`, { dueBack: TODAY }).expect(200);

    advanceClock({ days: 1 });
    await sendReminders();

    expect(await listNotificationEvents(member)).toEqual(['gearOverdue', 'gearOverdue']);
  });
});
