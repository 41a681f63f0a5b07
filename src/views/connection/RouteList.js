import {SECOND_MS} from '../../durations';
import Badge from '../components/Badge';
import Button from '../components/Button';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import {ROUTE_STYLES} from '../format/routes';
import {useNow} from '../hooks/useNow';
import {describeRoutes, isRouteInUse} from './routeAvailability';
import {useRouteActions} from './useRouteActions';

const RouteList = ({conversationId, connection}) => {
  const now = useNow(SECOND_MS);
  const actions = useRouteActions(conversationId);

  const renderTrailing = (route, action) => {
    if (action) {
      return <Button variant="text" {...actions[action]} />;
    }
    return (
      isRouteInUse(connection, route) && (
        <Badge icon="check" label="In use" tone={route} />
      )
    );
  };

  return (
    <RowGroup>
      {describeRoutes(connection, now).map(({route, text, action}) => (
        <Row
          key={route}
          icon={ROUTE_STYLES[route].icon}
          tone={route}
          title={ROUTE_STYLES[route].label}
          subtitle={text}
          trailing={renderTrailing(route, action)}
        />
      ))}
    </RowGroup>
  );
};

export default RouteList;
