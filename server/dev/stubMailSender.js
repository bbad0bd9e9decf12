/** Records each mail in `sentMessages` and passes it to `onSend` instead of sending it. */
export function createStubMailSender(onSend) {
  const sentMessages = [];
  return {
    sentMessages,
    send: async (message) => {
      sentMessages.push(message);
      onSend?.(message);
    },
  };
}
