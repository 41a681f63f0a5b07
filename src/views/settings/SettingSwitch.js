import {useSelector} from 'react-redux';

import {selectSettings, updateSettings} from '../../redux/settingsSlice';
import SwitchRow from '../components/SwitchRow';
import {useRunAction} from '../hooks/useRunAction';

/** A SwitchRow for the boolean setting `name`. */
const SettingSwitch = ({name, ...rowProps}) => {
  const runAction = useRunAction();
  const value = useSelector(state => selectSettings(state)[name]);
  return (
    <SwitchRow
      value={value}
      onChange={nextValue => runAction(updateSettings({[name]: nextValue}))}
      {...rowProps}
    />
  );
};

export default SettingSwitch;
