// The wire format of calls. docs/protocol/calls.md describes the exchange.
import {z} from 'zod';

export const MAX_MESSAGES_PER_FRAME = 64;
const MAX_SDP_LENGTH = 32 * 1024;

export const invitationSchema = z.object({
  callId: z.uuid(),
  media: z.enum(['voice', 'video']),
});

const channelMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.enum(['accept', 'restart'])}),
  z.object({
    type: z.enum(['offer', 'answer']),
    sdp: z.string().max(MAX_SDP_LENGTH),
  }),
  z.object({
    type: z.literal('candidate'),
    candidate: z.string().max(512),
    sdpMid: z.string().max(32),
    sdpMLineIndex: z.int().nonnegative(),
  }),
  z.object({
    type: z.literal('mediaState'),
    isMuted: z.boolean(),
    isCameraOn: z.boolean(),
  }),
]);

const SIGNALS = {
  callInvite: {event: 'call.offer', schema: invitationSchema},
  callRinging: {event: 'call.answer', schema: z.object({callId: z.uuid()})},
  callFrame: {
    event: 'call.ice',
    schema: z.object({
      callId: z.uuid(),
      firstIndex: z.int().nonnegative(),
      messages: z.array(channelMessageSchema).max(MAX_MESSAGES_PER_FRAME),
      receivedCount: z.int().nonnegative(),
    }),
  },
  callEnd: {
    event: 'call.end',
    schema: z.object({
      callId: z.uuid(),
      state: z.enum(['ended', 'missed', 'declined', 'busy', 'failed']),
    }),
  },
};

/** Registers `handlers` by signal type, and returns `sendSignal(contactId, type, body)`. */
export const registerCallSignals = ({scope, signals}, handlers) => {
  for (const [type, {schema}] of Object.entries(SIGNALS)) {
    signals.register({
      type,
      schema,
      handle: ({sender, body}) => handlers[type](sender.id, body),
    });
  }
  return (contactId, type, body) =>
    scope.runTask(() =>
      signals.send(contactId, {event: SIGNALS[type].event, type, body}),
    );
};
