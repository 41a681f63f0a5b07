import {StatusBar} from 'react-native';

import EmptyState from '../components/EmptyState';
import {useTheme} from '../theme/themeContext';

/** An EmptyState with no header above it, so the status bar lies on the page's background. */
const FullScreenError = props => {
  const {isDark} = useTheme();
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState {...props} />
    </>
  );
};

export default FullScreenError;
