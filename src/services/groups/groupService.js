import {openGroupRepository} from '../../storage/groupRepository';
import {createGroupActions} from './groupActions';
import {createGroupChatType} from './groupChat';
import {createGroupState} from './groupState';
import {startHeldPayloadRetry} from './heldPayloadRetry';
import {openHeldPayloads} from './heldPayloads';
import {createMemberPins} from './memberPins';
import {createOperationReceiver} from './operationReceiver';
import {isMember} from './roster';
import {createRosterExchange} from './rosterExchange';

/** Groups exist only on their members' phones. See docs/protocol/groups.md. */
export const createGroupService = async services => {
  const {storage, selfId, pins, timeline, conversations} = services;
  const repository = await openGroupRepository(storage);
  const heldPayloads = await openHeldPayloads(services);
  const base = {...services, repository, heldPayloads};
  const memberPins = createMemberPins(base);
  const state = createGroupState(base);
  const exchange = createRosterExchange({...base, state});
  const parts = {...base, memberPins, state, exchange};
  const receiver = createOperationReceiver(parts);
  const groupChat = createGroupChatType(parts);

  conversations.registerType('group', groupChat);

  pins.onChanged(async (transaction, contact) => {
    heldPayloads.removeUnconfirmed(transaction, contact);
    const sharedGroups = repository
      .list(transaction)
      .filter(
        ({roster}) => isMember(roster, selfId) && isMember(roster, contact.id),
      );
    for (const {id} of sharedGroups) {
      // The new device's store may be empty.
      const history = await state.readHistory(transaction, id);
      exchange.sendOperations(transaction, history, [contact.id]);
      if (storage.conversations.get(id, transaction) && !contact.blocked) {
        await timeline.addSystemMessage(transaction, id, {
          type: 'keyChanged',
          contactId: contact.id,
        });
      }
    }
  });

  return {
    ...createGroupActions(parts),
    start: () => startHeldPayloadRetry({...parts, receiver, groupChat}),
  };
};
