/** Creates a post through the API and returns it. */
export async function createPost(author, fields) {
  const { body } = await author.api.post('/posts', { text: 'Line is in.', ...fields }).expect(201);
  return body;
}

export async function listFeed(viewer) {
  const { body } = await viewer.api.get('/posts').expect(200);
  return body.items;
}
