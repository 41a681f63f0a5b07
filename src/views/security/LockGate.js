import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {selectIsCovered} from '../../redux/appLockSlice';
import LockScreen from './LockScreen';

/**
 * Covers `children` while the app is locked or in the app switcher, and keeps
 * them mounted. A Modal is a window of its own, so its content needs a gate too.
 */
const LockGate = ({children}) => {
  const isCovered = useSelector(selectIsCovered);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isCovered && <LockScreen />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default LockGate;
