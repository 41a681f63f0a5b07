import {v4 as formatAsUuid} from 'uuid';

import {encodeUtf8} from '../../crypto/encoding';
import {deriveBytes} from '../../crypto/primitives';

/** Derived from the sender, so no group member can claim the id of another's message. */
export const deriveMessageId = (sodium, senderId, payloadId) =>
  formatAsUuid({
    random: deriveBytes(sodium, {
      label: 'message-id',
      parts: [encodeUtf8(senderId + payloadId)],
      length: 16,
    }),
  });
