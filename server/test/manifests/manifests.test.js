import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { MAX_GUEST_COUNT } from '../../src/modules/manifests/guests.js';
import { createAssignmentFactories, releaseMember } from '../assignments/assignmentFactories.js';
import { setUpServer } from '../support/setUpServer.js';

const testServer = setUpServer();
const { server, createCompany } = testServer;
const { createIncident, createRunningIncident, createCrewMember } =
  createAssignmentFactories(testServer);

const EMERGENCY_CONTACT = { name: 'Lucía Peña', phone: '541-555-0177', relationship: 'Mother' };

const downloadManifest = ({ id, owner }, format) =>
  owner.api.get(`/opportunities/${id}/manifest?format=${format}`).expect(200);
const addGuest = ({ id, owner }, guest) =>
  owner.api.post(`/opportunities/${id}/manifest/guests`, guest);

async function downloadCsvRows(incident) {
  return parse((await downloadManifest(incident, 'csv')).text, { bom: true });
}

async function listRows({ id, owner }) {
  return (await owner.api.get(`/opportunities/${id}/manifest/preview`).expect(200)).body.rows;
}

function insertGuests(incident, guestCount) {
  const { database, clock } = server.context;
  const guest = { opportunityId: incident.id, name: 'Nguyễn Thị Đào', createdAt: clock.now() };
  return database('manifestGuests').insert(Array(guestCount).fill(guest));
}

function countPages(pdf) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

describe('manifest rows', () => {
  it('list members and guests by position, then by name', async () => {
    const positions = ['ENGB', 'FFT2'].map((code) => ({ code, count: 2 }));
    const incident = await createIncident({ positions });
    await addGuest(incident, { name: 'Abe' });
    await createCrewMember(incident, { displayName: 'Tom', positionCode: 'FFT2' });
    await addGuest(incident, { name: 'Álvaro', positionCode: 'FFT2' });
    await createCrewMember(incident, { displayName: 'Zoe', positionCode: 'ENGB' });

    const rows = await listRows(incident);

    expect(rows.map(({ name }) => name)).toEqual(['Zoe', 'Álvaro', 'Tom', 'Abe']);
  });

  it('omit a phone that the member does not share', async () => {
    const incident = await createIncident();
    await createCrewMember(incident, { phone: '541-555-0100' });

    expect(await listRows(incident)).toMatchObject([{ phone: null }]);
  });

  it('omit a released member while others are out', async () => {
    const incident = await createRunningIncident();
    await createCrewMember(incident, { displayName: 'Ada' });
    await releaseMember(incident, await createCrewMember(incident));

    expect(await listRows(incident)).toMatchObject([{ name: 'Ada' }]);
  });

  it('keep the name but not the emergency contact of a removed member', async () => {
    const incident = await createRunningIncident();
    const member = await createCrewMember(incident, { emergencyContact: EMERGENCY_CONTACT });

    await incident.owner.api.delete(`/memberships/${member.membership.id}`);

    expect(await listRows(incident)).toMatchObject([
      { name: member.displayName, emergencyContact: null },
    ]);
  });
});

describe('CSV', () => {
  it('holds the order details', async () => {
    const incident = await createIncident({
      incidentNumber: 'OR-UPF-000123',
      reportAt: '2026-08-10T06:00:00Z',
    });

    const details = Object.fromEntries(await downloadCsvRows(incident));

    expect(details).toMatchObject({
      'Incident number': 'OR-UPF-000123',
      'Report time': 'Aug 9, 2026, 23:00 PDT',
    });
  });

  it('holds name, position, phone and emergency contact', async () => {
    const incident = await createIncident();
    await createCrewMember(incident, {
      displayName: 'Muñoz, José',
      positionCode: 'FFT1',
      phone: '541-555-0100',
      phoneVisible: true,
      emergencyContact: EMERGENCY_CONTACT,
    });

    expect((await downloadCsvRows(incident)).at(-1)).toEqual([
      '1',
      'Muñoz, José',
      'FFT1',
      '541-555-0100',
      'Lucía Peña (Mother)',
      '541-555-0177',
    ]);
  });

  it('keeps a formula as text', async () => {
    const incident = await createIncident();
    await addGuest(incident, { name: '=1+1' });

    expect((await downloadCsvRows(incident)).at(-1)).toContain("'=1+1");
  });
});

describe('PDF', () => {
  it('is named after the incident', async () => {
    const incident = await createIncident({ incidentName: 'Cañón "Alto"' });

    const { headers } = await downloadManifest(incident, 'pdf');

    expect(headers['content-disposition']).toBe('attachment; filename=canon-alto-manifest.pdf');
  });

  it.each([
    [20, 1],
    [200, 6],
  ])('prints %i people on %i page(s)', async (personCount, expectedPageCount) => {
    const incident = await createIncident();
    await insertGuests(incident, personCount);

    const { body } = await downloadManifest(incident, 'pdf');

    expect(countPages(body)).toBe(expectedPageCount);
  });
});

describe('guests', () => {
  it('are added once when the request is retried', async () => {
    const incident = await createIncident();
    const guest = { name: 'Abe', clientRequestId: 'request-1' };
    await addGuest(incident, guest).expect(201);

    const { body } = await addGuest(incident, guest).expect(201);

    expect(body.rows).toHaveLength(1);
  });

  it('take the fields of an edited retry', async () => {
    const incident = await createIncident();
    const clientRequestId = 'request-1';
    await addGuest(incident, { name: 'Abe', clientRequestId });

    const { body } = await addGuest(incident, { name: 'Abraham', clientRequestId }).expect(201);

    expect(body.rows).toMatchObject([{ name: 'Abraham' }]);
  });

  it('can be edited', async () => {
    const incident = await createIncident();
    const [{ id }] = (await addGuest(incident, { name: 'Abe' })).body.rows;
    const guest = { name: 'Abe Lund', emergencyContact: EMERGENCY_CONTACT };

    const { body } = await incident.owner.api.put(`/manifest-guests/${id}`, guest);

    expect(body.rows).toMatchObject([guest]);
  });

  it('can be removed', async () => {
    const incident = await createIncident();
    const [{ id }] = (await addGuest(incident, { name: 'Abe' })).body.rows;

    const { body } = await incident.owner.api.delete(`/manifest-guests/${id}`);

    expect(body.rows).toEqual([]);
  });

  it('are refused past the limit', async () => {
    const incident = await createIncident();
    await insertGuests(incident, MAX_GUEST_COUNT);

    await addGuest(incident, { name: 'Abe' }).expect(409);

    expect(await listRows(incident)).toHaveLength(MAX_GUEST_COUNT);
  });
});

describe.each([
  ['a crew member', (incident) => createCrewMember(incident)],
  ["another company's admin", async () => (await createCompany()).owner],
])('access by %s', (role, createCaller) => {
  it.each([
    ['get', '/opportunities/:id/manifest'],
    ['get', '/opportunities/:id/manifest/preview'],
    ['post', '/opportunities/:id/manifest/guests'],
    ['put', '/manifest-guests/:guestId'],
    ['delete', '/manifest-guests/:guestId'],
  ])('returns 403 for %s %s', async (method, template) => {
    const incident = await createIncident();
    const [guest] = (await addGuest(incident, { name: 'Abe' })).body.rows;
    const caller = await createCaller(incident);
    const path = template.replace(':id', incident.id).replace(':guestId', guest.id);

    expect((await caller.api[method](path, { name: 'Eve' })).status).toBe(403);
  });
});
