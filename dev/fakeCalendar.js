/** Records each event in `events` instead of opening the system's form. */
export const fakeCalendar = {
  events: [],
  async addEvent(event) {
    fakeCalendar.events.push(event);
    return 'saved';
  },
};
