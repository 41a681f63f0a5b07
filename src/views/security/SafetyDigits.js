import {StyleSheet, View} from 'react-native';

import {splitIntoBatches} from '../../arrays';
import AppText from '../components/AppText';

/** Groups wrap in pairs, so every line holds four, or two at a large text size. */
const SafetyDigits = ({digitGroups}) => (
  <View
    accessible
    role="group"
    aria-label={digitGroups.map(group => [...group].join(' ')).join(', ')}
    testID="safety-digits"
    style={styles.grid}>
    {splitIntoBatches(digitGroups, 2).map((pair, pairIndex) => (
      <View key={pairIndex} style={styles.pair}>
        {pair.map((group, index) => (
          <AppText key={index} variant="heading" style={styles.group}>
            {group}
          </AppText>
        ))}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 8},
  pair: {
    flexDirection: 'row',
    flexGrow: 1,
    justifyContent: 'space-around',
    minWidth: '50%',
  },
  group: {
    paddingHorizontal: 2,
    fontWeight: '400',
    fontVariant: ['tabular-nums'],
    letterSpacing: 1.5,
  },
});

export default SafetyDigits;
