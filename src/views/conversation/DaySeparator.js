import {StyleSheet} from 'react-native';

import {MINUTE_MS} from '../../durations';
import AppText from '../components/AppText';
import {formatDay} from '../format/time';
import {useNow} from '../hooks/useNow';

const DaySeparator = ({time}) => (
  <AppText
    role="heading"
    variant="captionStrong"
    color="textSecondary"
    isCentered
    style={styles.day}>
    {formatDay(time, useNow(MINUTE_MS))}
  </AppText>
);

const styles = StyleSheet.create({
  day: {paddingVertical: 10},
});

export default DaySeparator;
