import {z} from 'zod';

const attemptId = z.uuid();
const descriptionSchema = z.object({attemptId, sdp: z.string().max(16 * 1024)});

/** Each has the relay's `event`, the signal's `type`, and the `schema` of its body. */
export const DIRECT_SIGNALS = {
  // Carries an offer without candidates, so it reveals no address.
  probe: {event: 'presence', type: 'direct.probe', schema: descriptionSchema},
  answer: {
    event: 'call.answer',
    type: 'direct.answer',
    schema: descriptionSchema,
  },
  candidate: {
    event: 'call.ice',
    type: 'direct.candidate',
    schema: z.object({
      attemptId,
      candidate: z.string().max(1024),
      sdpMid: z.string().max(32),
    }),
  },
};
