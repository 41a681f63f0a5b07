import Sheet from '../components/Sheet';
import {describeConnection} from './connectionText';
import PrivacyNote from './PrivacyNote';
import RouteList from './RouteList';

const ConnectionSheet = ({conversationId, connection, isVisible, onClose}) => (
  <Sheet
    {...describeConnection(connection)}
    isVisible={isVisible}
    onClose={onClose}>
    <RouteList conversationId={conversationId} connection={connection} />
    <PrivacyNote>Every route is end-to-end encrypted.</PrivacyNote>
  </Sheet>
);

export default ConnectionSheet;
