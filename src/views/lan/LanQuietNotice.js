import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {SCREEN_MARGIN, TOUCH_TARGET} from '../../assets/spacing';
import {selectLan} from '../../redux/lanSlice';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Touchable from '../components/Touchable';
import {LAN_STATUS_TEXT} from './lanText';
import {useLanActions} from './useLanActions';

const {summary} = LAN_STATUS_TEXT.noContactsFound;

/** Reports a search without result, for when the relay still delivers. */
const LanQuietNotice = () => {
  const {status, hasContacts, isNoticeDismissed} = useSelector(selectLan);
  const {openLanScreen, dismissNotice} = useLanActions();
  if (!hasContacts || status !== 'noContactsFound' || isNoticeDismissed) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Touchable label={summary} style={styles.link} onPress={openLanScreen}>
        <Icon name="wifi" size={20} color="textSecondary" />
        <AppText variant="secondary" color="textSecondary" style={styles.text}>
          {summary}
        </AppText>
      </Touchable>
      <IconButton
        icon="close"
        size={18}
        label="Hide on this network"
        onPress={dismissNotice}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SCREEN_MARGIN,
    paddingEnd: 4,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
  },
  text: {flexShrink: 1, paddingVertical: 10},
});

export default LanQuietNotice;
