/** A copy that failed for one of these has left the outbox. */
const FINAL_FAILURE_REASONS = ['send_cancelled', 'membership_ended'];

/** Takes a message, or the delivery of one of its copies. */
export const canRetry = ({status, failureReason}) =>
  status === 'failed' && !FINAL_FAILURE_REASONS.includes(failureReason);
