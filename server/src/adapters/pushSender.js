/**
 * @typedef {object} PushSender Wakes a closed app through a push service; see docs/push.md.
 * @property {(push: { token: string, platform: string, message: object }) => Promise<void>} send
 *   `message` is an Alert of openapi.json. A rejection or a timeout makes the job retry.
 */

/**
 * Handline uses no push service, so there is no sender until an operator returns one here.
 * @returns {PushSender | null}
 */
export function createPushSender() {
  return null;
}
