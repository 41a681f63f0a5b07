import {StyleSheet, View} from 'react-native';

const CallButtonRow = ({children}) => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingTop: 8,
    paddingBottom: 32,
  },
});

export default CallButtonRow;
