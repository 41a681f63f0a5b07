import {MINUTE_MS} from '../../durations';

/** Each link holds sockets and sends keepalives, which cost battery. */
export const MAX_DIRECT_LINKS = 8;
export const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;
const CHECK_INTERVAL_MS = MINUTE_MS / 2;

/** Closes idle Direct links, and the least recently used ones beyond MAX_DIRECT_LINKS. */
export const startLinkLimits = ({platform: {clock}, scope, links}) => {
  const closeSurplusLinks = () =>
    links
      .list()
      .filter(link => link.route === 'direct')
      .sort(
        (first, second) =>
          second.getLastActivityAt() - first.getLastActivityAt(),
      )
      .filter(
        (link, index) =>
          index >= MAX_DIRECT_LINKS ||
          clock.now() - link.getLastActivityAt() >= IDLE_TIMEOUT_MS,
      )
      .forEach(link => link.close());

  scope.addCleanup(links.onResponsive(closeSurplusLinks));
  scope.setInterval(closeSurplusLinks, CHECK_INTERVAL_MS);
};
