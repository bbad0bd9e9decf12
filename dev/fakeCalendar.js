export const fakeCalendar = {};
