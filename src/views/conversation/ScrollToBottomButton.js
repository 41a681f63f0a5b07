import {useSelector} from 'react-redux';

import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import {selectConversation} from '../../redux/conversationsSlice';
import {jumpToLatest} from '../../redux/messagesSlice';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {useRunAction} from '../hooks/useRunAction';
import {createThemedStyles} from '../theme/themeContext';

const LABEL = 'Scroll to the newest message';

const ScrollToBottomButton = ({conversationId}) => {
  const styles = useStyles();
  const runAction = useRunAction();
  const unreadCount = useSelector(
    state => selectConversation(state, conversationId)?.unread,
  );
  return (
    <Touchable
      label={unreadCount > 0 ? `${LABEL}, ${unreadCount} unread` : LABEL}
      style={styles.button}
      onPress={() => runAction(jumpToLatest(conversationId))}>
      <Icon name="chevron-down" size={28} color="textSecondary" />
      {unreadCount > 0 && (
        <CountBadge hasFixedSize count={unreadCount} style={styles.count} />
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  button: {
    position: 'absolute',
    end: 10,
    bottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)',
  },
  count: {position: 'absolute', top: -12},
}));

export default ScrollToBottomButton;
