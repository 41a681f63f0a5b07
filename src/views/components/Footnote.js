import {StyleSheet} from 'react-native';

import AppText from './AppText';

/** An explanation below a card or a control. */
const Footnote = props => (
  <AppText
    variant="secondary"
    color="textSecondary"
    style={styles.text}
    {...props}
  />
);

const styles = StyleSheet.create({
  text: {paddingHorizontal: 4},
});

export default Footnote;
