import { beforeEach, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { BEND, createApplicationFactory, getFutureTimestamp } from './support.js';

const {
  server,
  createCertification,
  createCompany,
  createMember,
  createOffer,
  createOpportunity,
  createUser,
  insertRow,
} = setUpServer();
const createApplication = createApplicationFactory(insertRow);

const ORIGIN = { lat: BEND.lat, lng: BEND.lng };
const SISTERS = { title: 'Sisters', lat: 44.2909, lng: -121.5492 };
const PORTLAND = { title: 'Portland', lat: 45.5152, lng: -122.6784 };
const BOISE = { title: 'Boise', lat: 43.615, lng: -116.2023 };

let company;
let worker;
beforeEach(async () => {
  await server.context.database('opportunities').delete();
  company = await createCompany();
  worker = await createUser();
});

const getBoard = (query) => worker.api.get(`/opportunities?${new URLSearchParams(query)}`);

async function listItems(query) {
  return (await getBoard(query).expect(200)).body.items;
}

async function listTitles(query) {
  return (await listItems(query)).map(({ title }) => title);
}

async function listTitlesOfAllPages(query) {
  const { body } = await getBoard(query).expect(200);
  const titles = body.items.map(({ title }) => title);
  if (!body.nextCursor) return titles;
  return [...titles, ...(await listTitlesOfAllPages({ ...query, cursor: body.nextCursor }))];
}

/** Creates opportunities that start on consecutive days, in the order given. */
function createOpportunities(...overrideList) {
  return Promise.all(
    overrideList.map((overrides, index) =>
      createOpportunity(company, { startsAt: getFutureTimestamp(index + 1), ...overrides }),
    ),
  );
}

describe('GET /opportunities', () => {
  it.each(['draft', 'filled', 'closed'])('omits a %s opportunity', async (status) => {
    await createOpportunities({ title: 'Listed' }, { status });

    expect(await listTitles()).toEqual(['Listed']);
  });

  it('lists an opportunity until it ends', async () => {
    await createOpportunities(
      { title: 'Running', startsAt: getFutureTimestamp(-5) },
      { title: 'Ended', startsAt: getFutureTimestamp(-5), endsAt: getFutureTimestamp(-1) },
    );

    expect(await listTitles()).toEqual(['Running']);
  });

  it.each([{ kind: 'training' }, { region: 'AICC' }])('filters by %o', async (filter) => {
    await createOpportunities({ title: 'Other' }, { title: 'Match', ...filter });

    expect(await listTitles(filter)).toEqual(['Match']);
  });

  it('filters by company', async () => {
    await createOpportunities({ title: 'Match' });
    await createOpportunity(await createCompany());

    expect(await listTitles({ companyId: company.id })).toEqual(['Match']);
  });

  it.each([
    ['lng', { lat: 44 }],
    ['lat', { lat: '', lng: -121 }],
    ['sort', { sort: 'nearest' }],
    ['radiusKm', { ...ORIGIN, radiusKm: 0 }],
    ['cursor', { cursor: 'invalid' }],
  ])('returns 400 that names %s', async (expectedField, query) => {
    const { body } = await getBoard(query).expect(400);

    expect(body.error.fields).toHaveProperty(expectedField);
  });
});

describe('search', () => {
  it.each([
    ['a title in another case', 'CHAINSAW'],
    ['a code without its hyphen', 's212'],
    ['a location without its accent', 'canon'],
    ['words of different fields', 'chainsaw city'],
    ['the description', 'bucking'],
  ])('matches %s', async (_, search) => {
    await createOpportunities(
      { title: 'S-212 chainsaw', locationLabel: 'Cañon City, CO', description: 'Bucking logs' },
      { title: 'Engine crew' },
    );

    expect(await listTitles({ search })).toEqual(['S-212 chainsaw']);
  });

  it('matches a word of two letters only at the start of a word', async () => {
    await createOpportunities(
      { title: 'Engine crew', locationLabel: 'Bend, OR', description: '' },
      { title: 'Forest crew', locationLabel: 'Boise, ID', description: '' },
    );

    expect(await listTitles({ search: 'OR' })).toEqual(['Engine crew']);
  });

  it('matches the company name', async () => {
    await createOpportunities({ title: 'Other' });
    await createOpportunity(await createCompany({ name: 'Cascade Wildland' }), { title: 'Match' });

    expect(await listTitles({ search: 'cascade' })).toEqual(['Match']);
  });

  it.each(['%', '_', "' or 1=1", ':lat ?'])('treats %s as text', async (search) => {
    await createOpportunities({ title: 'Other' }, { title: `Crew ${search}` });

    expect(await listTitles({ search })).toEqual([`Crew ${search}`]);
  });
});

describe.each(['soonest', 'nearest'])('distance, sorted by %s', (sort) => {
  it('defaults to a radius of 250 km', async () => {
    await createOpportunities(SISTERS, PORTLAND, BOISE);

    expect(await listTitles({ ...ORIGIN, sort })).toEqual(['Sisters', 'Portland']);
  });

  it('omits a point inside the bounding box but outside the radius', async () => {
    await createOpportunities(SISTERS, PORTLAND);

    expect(await listTitles({ ...ORIGIN, radiusKm: 190, sort })).toEqual(['Sisters']);
  });

  it.each([179.9, -179.9])('crosses the antimeridian from longitude %d', async (lng) => {
    await createOpportunities({ title: 'Adak', lat: 51.9, lng: -lng }, { lat: 51.9, lng: 0 });

    expect(await listTitles({ lat: 51.9, lng, sort })).toEqual(['Adak']);
  });

  it.each([89.5, -89.5])('crosses the pole from latitude %d', async (lat) => {
    await createOpportunities({ title: 'Opposite', lat, lng: -170 });

    expect(await listTitles({ lat, lng: 10, sort })).toEqual(['Opposite']);
  });

  it('reaches the antipode with the largest radius', async () => {
    await createOpportunities({ title: 'Antipode', lat: -ORIGIN.lat, lng: ORIGIN.lng + 180 });

    expect(await listTitles({ ...ORIGIN, radiusKm: 20_016, sort })).toEqual(['Antipode']);
  });

  it('returns each tied row once across pages', async () => {
    const titles = ['A', 'B', 'C', 'D', 'E'];
    const startsAt = getFutureTimestamp(1);
    await createOpportunities(...titles.map((title) => ({ ...SISTERS, title, startsAt })));

    const pagedTitles = await listTitlesOfAllPages({ ...ORIGIN, sort, limit: 2 });

    expect(pagedTitles.toSorted()).toEqual(titles);
  });
});

describe('sorting', () => {
  it.each([
    ['soonest', ['Boise', 'Sisters', 'Portland']],
    ['nearest', ['Sisters', 'Portland', 'Boise']],
  ])('orders pages by %s', async (sort, expectedTitles) => {
    await createOpportunities(BOISE, SISTERS, PORTLAND);

    const titles = await listTitlesOfAllPages({ ...ORIGIN, radiusKm: 500, sort, limit: 2 });

    expect(titles).toEqual(expectedTitles);
  });

  it('returns 400 for a cursor of the other sort', async () => {
    await createOpportunities(SISTERS, PORTLAND);
    const { body } = await getBoard({ limit: 1 });

    await getBoard({ ...ORIGIN, sort: 'nearest', cursor: body.nextCursor }).expect(400);
  });
});

describe('board item', () => {
  it('holds the great-circle distance', async () => {
    await createOpportunities({ lat: 1, lng: 0 });

    const [item] = await listItems({ lat: 0, lng: 0 });

    expect(item.distanceKm).toBe(111.2);
  });

  it('subtracts accepted offers from the openings of an urgent opportunity', async () => {
    const opportunity = await createOpportunity(company, { urgent: true, positionsNeeded: 3 });
    await createOffer(opportunity, await createMember(company), { status: 'accepted' });
    await createOffer(opportunity, await createMember(company));

    const [item] = await listItems();

    expect(item.openingCount).toBe(2);
  });

  it('subtracts accepted applications from the openings of any other', async () => {
    const opportunity = await createOpportunity(company, { positionsNeeded: 3 });
    await createApplication(opportunity, await createUser(), { status: 'accepted' });
    await createApplication(opportunity, await createUser());

    const [item] = await listItems();

    expect(item.openingCount).toBe(2);
  });

  it("holds the state of the viewer's application", async () => {
    await createApplication(await createOpportunity(company), worker, { type: 'interested' });

    const [item] = await listItems();

    expect(item.application).toEqual({ type: 'interested', status: 'pending' });
  });
});

describe('qualification', () => {
  const positions = [
    { code: 'CRWB', count: 1 },
    { code: 'FFT2', count: 4 },
  ];

  it('names each missing certification', async () => {
    await createOpportunities({ requiredCerts: ['S130/190', 'Red card'] });
    await createCertification(worker, 's-130');

    const [{ qualification }] = await listItems();

    expect(qualification.missingCerts.map(({ name }) => name)).toEqual(['S-190', 'RED-CARD']);
  });

  it.each([
    [true, '2150-08-14'],
    [false, '2150-08-13'],
  ])('is %s for an expiry on %s when the local end is August 14', async (expected, expiresOn) => {
    await createOpportunities({ requiredCerts: ['RT-130'], endsAt: '2150-08-15T05:00:00Z' });
    await createCertification(worker, 'RT-130', { expiresOn });

    const [{ qualification }] = await listItems();

    expect(qualification.qualifies).toBe(expected);
  });

  it('is met by one of the positions', async () => {
    await createOpportunities({ positions });
    await createCertification(worker, 'FFT2');

    const [{ qualification }] = await listItems();

    expect(qualification.qualifies).toBe(true);
  });

  it('is not met by a trainee entry', async () => {
    await createOpportunities({ positions });
    await createCertification(worker, 'CRWB(T)');

    const [{ qualification }] = await listItems();

    expect(qualification.qualifies).toBe(false);
  });
});
