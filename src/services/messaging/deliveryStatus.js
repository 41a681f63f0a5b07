// A failed copy ranks with an unsent one, so a retry or a late receipt replaces it.
const RANKS = {failed: 0, sending: 0, sent: 1, delivered: 2, read: 3};
const TIME_FIELDS = {sent: 'sentAt', delivered: 'deliveredAt', read: 'readAt'};

/** Returns one recipient's Delivery after `update`. Only a failure moves the status backwards. */
export const applyDeliveryUpdate = (
  delivery,
  {status, route, failureReason},
  now,
) => {
  if (status === 'failed') {
    return RANKS[delivery.status] < RANKS.delivered
      ? {...delivery, status, failureReason}
      : delivery;
  }
  if (status === 'sending') {
    return delivery.status === 'failed' ? {status} : delivery;
  }
  const next = {
    ...delivery,
    status: RANKS[status] > RANKS[delivery.status] ? status : delivery.status,
  };
  // The receipt names the route that really arrived first.
  if (status === 'delivered' || (status === 'sent' && next.status === 'sent')) {
    next.route = route;
  }
  for (const [reachedStatus, field] of Object.entries(TIME_FIELDS)) {
    if (RANKS[reachedStatus] <= RANKS[status]) {
      next[field] ??= now;
    }
  }
  return next;
};

/**
 * Returns a message's `{status, route, failureReason}`: the least advanced of
 * its copies. It has failed only when every copy has.
 */
export const summarizeDeliveries = deliveries => {
  const copies = Object.values(deliveries);
  const findPresent = (field, values) =>
    values.find(value => copies.some(copy => copy[field] === value));
  const status =
    findPresent('status', ['sending', 'sent', 'delivered', 'read', 'failed']) ??
    'sent';
  return {
    status,
    route: findPresent('route', ['relay', 'direct', 'lan']) ?? null,
    failureReason: status === 'failed' ? copies[0].failureReason : undefined,
  };
};
