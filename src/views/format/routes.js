/** Each key is also the name of a theme tone. */
export const ROUTE_STYLES = {
  lan: {label: 'LAN', icon: 'wifi'},
  direct: {label: 'Direct', icon: 'swap-horizontal'},
  relay: {label: 'Relay', icon: 'cloud-lock-outline'},
  queued: {label: 'Queued', icon: 'clock-outline'},
};
