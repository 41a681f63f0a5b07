import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {selectConversation} from '../redux/conversationsSlice';
import {
  clearNotificationTarget,
  selectNotificationTarget,
} from '../redux/notificationsSlice';
import {openConversation} from './actions';

/** Opens the screen of a pressed notification, also when that press launched the app. */
const NotificationOpener = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const target = useSelector(selectNotificationTarget);
  const conversationId = useSelector(
    state => selectConversation(state, target?.conversationId)?.id,
  );

  useEffect(() => {
    if (!target) {
      return;
    }
    if (conversationId) {
      // Outside a screen, `dispatch` would pass the state of the focused tab navigator.
      const createAction = openConversation(conversationId);
      navigation.dispatch(createAction(navigation.getRootState()));
    } else if (target.tab) {
      navigation.dispatch(StackActions.popTo('Tabs', {screen: target.tab}));
    }
    dispatch(clearNotificationTarget());
  }, [target, conversationId, dispatch, navigation]);

  return null;
};

export default NotificationOpener;
