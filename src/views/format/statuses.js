export const STATUS_STYLES = {
  sending: {label: 'Sending', icon: 'clock-outline'},
  sent: {label: 'Sent', icon: 'check'},
  delivered: {label: 'Delivered', icon: 'check-all'},
  read: {label: 'Read', icon: 'check-circle', color: 'accent'},
  failed: {label: 'Not sent', icon: 'alert-circle', color: 'error'},
};
