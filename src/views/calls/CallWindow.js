import {useEffect, useMemo} from 'react';
import {Keyboard, Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {useSelector} from 'react-redux';

import {
  dismissCall,
  selectIsCallActive,
  setCallMinimized,
} from '../../redux/callsSlice';
import {selectSettings} from '../../redux/settingsSlice';
import ToastOutlet from '../components/ToastOutlet';
import {useRunAction} from '../hooks/useRunAction';
import {createTheme} from '../theme/createTheme';
import {ThemeContext} from '../theme/themeContext';

/** A dark layer above every screen, open dialog and the app lock. */
const CallWindow = ({children}) => {
  const runAction = useRunAction();
  const settings = useSelector(selectSettings);
  const isActive = useSelector(selectIsCallActive);
  const theme = useMemo(
    () => createTheme({...settings, isDark: true}),
    [settings],
  );
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const content = (
    <ThemeContext value={theme}>
      {children}
      <ToastOutlet />
    </ThemeContext>
  );
  // iOS does not present a Modal while another is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Call"
      onRequestClose={() =>
        runAction(isActive ? setCallMinimized(true) : dismissCall())
      }>
      {content}
    </Modal>
  );
};

export default CallWindow;
