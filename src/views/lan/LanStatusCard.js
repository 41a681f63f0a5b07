import {StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import IconTile from '../components/IconTile';
import {LAN_STATUS_TEXT} from './lanText';
import {useLanActions} from './useLanActions';

const LanStatusCard = ({status}) => {
  const actions = useLanActions();
  const {icon, tone, title, message} = LAN_STATUS_TEXT[status];
  const buttonProps = {
    permissionUndetermined: {
      label: 'Continue',
      onPress: actions.requestPermission,
    },
    permissionDenied: {
      label: 'Open settings',
      onPress: actions.openSystemSettings,
    },
    searching: {label: 'Searching', variant: 'tonal', isBusy: true},
    noContactsFound: {
      label: 'Search again',
      icon: 'refresh',
      variant: 'tonal',
      onPress: actions.searchAgain,
    },
  }[status];
  return (
    <Card>
      <View aria-live="polite" style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={56} />
        <AppText role="heading" variant="subtitle" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {buttonProps && <Button {...buttonProps} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: 8, paddingVertical: 4},
});

export default LanStatusCard;
