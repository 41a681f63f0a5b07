import {ROUTE_STYLES} from '../format/routes';
import Badge from './Badge';

const RouteBadge = ({route}) => <Badge tone={route} {...ROUTE_STYLES[route]} />;

export default RouteBadge;
