import { describe, expect, it } from 'vitest';
import { uploadTestFile } from '../files/fixtures.js';
import { setUpServer } from '../support/setUpServer.js';

const { createUser } = setUpServer();

async function createUserWithPhoto() {
  const user = await createUser();
  const photoKey = await uploadTestFile(user, 'photo');
  await user.api.patch('/me', { photoKey }).expect(200);
  return { ...user, photoKey };
}

describe('PATCH /me', () => {
  it('stores the profile fields', async () => {
    const user = await createUser();
    const changes = {
      displayName: 'José Muñoz',
      homeBase: { lat: 44.0582, lng: -121.3153, label: 'Bend, OR' },
      phone: '(541) 555-0101',
      yearsExperience: 5,
      languages: ['Español', 'English'],
      emergencyContact: { name: 'Elena Muñoz', phone: '541-555-0102', relationship: 'Mother' },
    };

    await user.api.patch('/me', changes).expect(200);

    expect((await user.api.get('/me')).body).toMatchObject(changes);
  });

  it('ignores a field that is not editable', async () => {
    const user = await createUser();

    const { body } = await user.api.patch('/me', { email: 'other@example.com' });

    expect(body.email).toBe(user.email);
  });

  it('makes the photo readable by other users', async () => {
    const { photoKey } = await createUserWithPhoto();
    const viewer = await createUser();

    expect((await viewer.api.get(`/files/${photoKey}`)).status).toBe(200);
  });

  it('keeps the photo when the same key is sent again', async () => {
    const { api, photoKey } = await createUserWithPhoto();

    await api.patch('/me', { photoKey }).expect(200);

    expect((await api.get(`/files/${photoKey}`)).status).toBe(200);
  });

  it('deletes a removed photo', async () => {
    const { api, photoKey } = await createUserWithPhoto();

    await api.patch('/me', { photoKey: null }).expect(200);

    expect((await api.get(`/files/${photoKey}`)).status).toBe(404);
  });

  it("keeps the photo when the new key is another user's", async () => {
    const user = await createUserWithPhoto();
    const photoKey = await uploadTestFile(await createUser(), 'photo');

    await user.api.patch('/me', { photoKey }).expect(403);

    expect((await user.api.get('/me')).body.photoKey).toBe(user.photoKey);
  });
});
