import {openDocument} from './document';

/**
 * @typedef {object} RouteLogEntry
 * @property {string} id
 * @property {string} peerId
 * @property {'lan'|'direct'|'relay'} route
 * @property {'ok'|'timeout'|'refused'} result
 * @property {?number} latencyMs Null when no answer came.
 * @property {number} at
 */

export const openRouteLogRepository = store =>
  openDocument(store, 'routeLog', {entries: []});
