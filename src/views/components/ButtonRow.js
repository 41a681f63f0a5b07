import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/** Buttons side by side, which wrap when large text needs the room. */
const ButtonRow = ({children}) => {
  const buttons = Children.toArray(children);
  const minWidth = `${Math.floor(92 / buttons.length)}%`;
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.cell, {minWidth}]}>
          {button}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: 12},
  cell: {flexGrow: 1, maxWidth: '100%'},
});

export default ButtonRow;
