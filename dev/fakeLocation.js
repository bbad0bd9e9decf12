const BEND_POSITION = { lat: 44.0611, lng: -121.3098 };

/**
 * A phone in Bend, Oregon that has not been asked yet. A test sets `permission`, the `answer` to
 * the system prompt, and `position` (null when location services are off).
 */
export const fakeLocation = {
  permission: 'askable',
  answer: 'granted',
  position: BEND_POSITION,

  async getPermission() {
    return this.permission;
  },
  async requestPermission() {
    if (this.permission === 'askable') this.permission = this.answer;
    return this.permission;
  },
  async getPrecisePosition() {
    if (!this.position) throw new Error('location services are off');
    return this.position;
  },
  getApproximatePosition() {
    return this.getPrecisePosition();
  },
};
