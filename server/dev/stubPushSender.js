/** Records each push message in `sentMessages` instead of sending it. */
export function createStubPushSender() {
  const sentMessages = [];
  return {
    sentMessages,
    send: async (message) => {
      sentMessages.push(message);
    },
  };
}
