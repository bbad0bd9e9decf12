export const fakeMediaPicker = {};
