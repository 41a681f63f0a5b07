import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectLiveRoute} from '../../redux/connectionSlice';
import AppText from '../components/AppText';
import RouteBadge from '../components/RouteBadge';
import {useStatusText} from './useStatusText';

/** The header's second line: the live route and a short status. */
const ConversationStatus = ({conversationId}) => {
  const route = useSelector(state => selectLiveRoute(state, conversationId));
  const statusText = useStatusText(conversationId, route);
  return (
    <View style={styles.status}>
      <RouteBadge route={route} />
      <AppText
        variant="caption"
        color="onHeader"
        numberOfLines={1}
        style={styles.text}>
        {statusText}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: 6},
  text: {flexShrink: 1},
});

export default ConversationStatus;
