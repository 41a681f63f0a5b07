import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';

import {selectMissedCallCount} from '../redux/callsSlice';
import {selectContactRequests} from '../redux/contactsSlice';
import {selectUnreadChatCount} from '../redux/conversationsSlice';
import CallsScreen from '../views/calls/CallsScreen';
import ChatsScreen from '../views/chats/ChatsScreen';
import ContactsScreen from '../views/contacts/ContactsScreen';
import FeedScreen from '../views/feed/FeedScreen';
import SettingsScreen from '../views/settings/SettingsScreen';
import {createThemedStyles} from '../views/theme/themeContext';
import TabButton from './TabButton';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: 'Chats',
    icon: 'chat',
    component: ChatsScreen,
    selectCount: selectUnreadChatCount,
  },
  {
    name: 'Calls',
    icon: 'phone',
    component: CallsScreen,
    selectCount: selectMissedCallCount,
  },
  {
    name: 'Contacts',
    icon: 'account-multiple',
    component: ContactsScreen,
    selectCount: state => selectContactRequests(state).length,
  },
  {name: 'Feed', icon: 'view-agenda', component: FeedScreen},
  {name: 'Settings', icon: 'cog', component: SettingsScreen},
];

/** `useScrollToTop` listens for the event when the tab is already open. */
const openTab = (navigation, route) => {
  navigation.emit({
    type: 'tabPress',
    target: route.key,
    canPreventDefault: true,
  });
  navigation.navigate(route.name, route.params);
};

const Tabs = () => {
  const styles = useStyles();

  const renderTabBar = ({state, navigation, insets}) => (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={state.index === index}
          onPress={() => openTab(navigation, state.routes[index])}
        />
      ))}
    </View>
  );

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

export default Tabs;
