import {useNavigation} from '@react-navigation/native';

import Row from '../components/Row';
import RowGroup from '../components/RowGroup';

const PAGES = [
  {
    screen: 'NotificationSettings',
    icon: 'bell-outline',
    title: 'Notifications',
  },
  {screen: 'Appearance', icon: 'palette-outline', title: 'Appearance'},
  {screen: 'Storage', icon: 'chart-donut', title: 'Storage'},
  {screen: 'About', icon: 'information-outline', title: 'About'},
];

const AppSettings = () => {
  const navigation = useNavigation();
  return (
    <RowGroup title="App">
      {PAGES.map(({screen, icon, title}) => (
        <Row
          key={screen}
          icon={icon}
          title={title}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </RowGroup>
  );
};

export default AppSettings;
