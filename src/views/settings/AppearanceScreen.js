import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectSettings, updateSettings} from '../../redux/settingsSlice';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import SegmentedControl from '../components/SegmentedControl';
import {useRunAction} from '../hooks/useRunAction';
import AccentPicker from './AccentPicker';
import AppearancePreview from './AppearancePreview';
import TextSizePicker from './TextSizePicker';

const COLOR_SCHEMES = [
  {value: 'system', label: 'System', icon: 'cellphone'},
  {value: 'light', label: 'Light', icon: 'white-balance-sunny'},
  {value: 'dark', label: 'Dark', icon: 'weather-night'},
];

const AppearanceScreen = () => {
  const settings = useSelector(selectSettings);
  const runAction = useRunAction();
  const bindSetting = name => ({
    value: settings[name],
    onChange: value => runAction(updateSettings({[name]: value})),
  });

  return (
    <Screen isScrollable title="Appearance">
      <AppearancePreview />
      <View>
        <SectionTitle>Theme</SectionTitle>
        <SegmentedControl
          label="Theme"
          options={COLOR_SCHEMES}
          {...bindSetting('colorScheme')}
        />
      </View>
      <View>
        <SectionTitle>Accent colour</SectionTitle>
        <AccentPicker {...bindSetting('accentColor')} />
      </View>
      <View>
        <SectionTitle>Text size</SectionTitle>
        <TextSizePicker {...bindSetting('textScale')} />
      </View>
    </Screen>
  );
};

export default AppearanceScreen;
