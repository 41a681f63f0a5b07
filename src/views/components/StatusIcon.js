import {STATUS_STYLES} from '../format/statuses';
import Icon from './Icon';

const StatusIcon = ({status, size, color = 'textSecondary'}) => (
  <Icon
    isInline
    name={STATUS_STYLES[status].icon}
    size={size}
    color={STATUS_STYLES[status].color ?? color}
  />
);

export default StatusIcon;
