export const fakeLocation = {};
