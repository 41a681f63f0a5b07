import {useSelector} from 'react-redux';

import {setAppLockEnabled} from '../../redux/appLockSlice';
import {selectSettings, updateSettings} from '../../redux/settingsSlice';
import Footnote from '../components/Footnote';
import Icon from '../components/Icon';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import SwitchRow from '../components/SwitchRow';
import {useRunAction} from '../hooks/useRunAction';
import {APP_LOCK_ERROR_TEXTS, TIMEOUT_OPTIONS} from './appLockTexts';

const AppLockScreen = () => {
  const runAction = useRunAction();
  const {appLock, appLockTimeoutSeconds} = useSelector(selectSettings);
  return (
    <Screen isScrollable title="App Lock">
      <RowGroup>
        <SwitchRow
          icon="lock-outline"
          title="Lock Lanyard"
          subtitle="Unlock with your fingerprint, face or passcode"
          value={appLock}
          onChange={isEnabled =>
            runAction(setAppLockEnabled(isEnabled), APP_LOCK_ERROR_TEXTS)
          }
        />
      </RowGroup>
      <Footnote>
        App lock also hides your chats in the app switcher and in notifications.
        You can still answer calls.
      </Footnote>
      {appLock && (
        <RowGroup title="Lock when I leave the app">
          {TIMEOUT_OPTIONS.map(({seconds, label}) => (
            <Row
              key={seconds}
              role="radio"
              aria-checked={seconds === appLockTimeoutSeconds}
              title={label}
              trailing={
                seconds === appLockTimeoutSeconds && (
                  <Icon name="check" color="accent" />
                )
              }
              onPress={() =>
                runAction(updateSettings({appLockTimeoutSeconds: seconds}))
              }
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
};

export default AppLockScreen;
