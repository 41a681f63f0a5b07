import {useState} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import AppText from '../components/AppText';
import RouteBadge from '../components/RouteBadge';
import Touchable from '../components/Touchable';
import {ROUTE_STYLES} from '../format/routes';
import ConnectionSheet from './ConnectionSheet';
import {getStatusText} from './connectionText';
import {useConnection} from './useConnection';

/** The header's route badge, which opens the connection sheet. `statusText` replaces the text beside it. */
const ConnectionStatus = ({conversationId, statusText}) => {
  const connection = useConnection(conversationId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const text = statusText ?? getStatusText(connection);
  const labelParts = [ROUTE_STYLES[connection.route].label, text];

  const openSheet = () => {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  };

  return (
    <>
      <Touchable
        label={`Connection: ${labelParts.filter(Boolean).join(', ')}`}
        hitSlop={{top: 8, bottom: 16}}
        style={styles.status}
        onPress={openSheet}>
        <RouteBadge route={connection.route} />
        <AppText
          variant="caption"
          color="onHeader"
          numberOfLines={1}
          style={styles.text}>
          {text}
        </AppText>
      </Touchable>
      <ConnectionSheet
        conversationId={conversationId}
        connection={connection}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flexShrink: 1},
});

export default ConnectionStatus;
