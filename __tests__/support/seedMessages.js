/**
 * Stores `messages` in a direct chat without sending them, and resolves with their
 * ids. Each needs a `body`. It runs on a phone in Node or in Chromium.
 */
export const seedMessages = (phone, contactId, messages) =>
  phone.run(
    ({services, platform}, [conversationId, fieldsList]) =>
      services.storage.transact(async transaction => {
        services.conversations.ensureDirectChat(transaction, conversationId);
        const ids = [];
        for (const [order, fields] of fieldsList.entries()) {
          const {id} = await services.timeline.addMessage(transaction, {
            id: crypto.randomUUID(),
            conversationId,
            senderId: fields.isOutgoing ? services.selfId : conversationId,
            isOutgoing: false,
            kind: 'text',
            status: 'read',
            route: 'relay',
            order,
            sentAt: platform.clock.now(),
            // Outside the reordering window, so a later message never goes before it.
            arrivedAt: platform.clock.now() - 60_000,
            ...fields,
          });
          ids.push(id);
        }
        return ids;
      }),
    [contactId, messages],
  );

/** Returns the fields of messages "Message 1" to "Message `count`". */
export const createNumberedMessages = (count, getFields = () => ({})) =>
  Array.from({length: count}, (_, index) => ({
    body: `Message ${index + 1}`,
    ...getFields(index + 1),
  }));
