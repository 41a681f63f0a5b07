import {StyleSheet} from 'react-native';

import {MAX_TEXT_SCALE} from '../../assets/typography';
import AppText from '../components/AppText';
import Card from '../components/Card';
import IconButton from '../components/IconButton';

const TEXT_SIZES = [
  {scale: 0.9, label: 'Small'},
  {scale: 1, label: 'Standard'},
  {scale: 1.15, label: 'Large'},
  {scale: 1.3, label: 'Larger'},
  {scale: MAX_TEXT_SCALE, label: 'Largest'},
];

const TextSizePicker = ({value, onChange}) => {
  const index = TEXT_SIZES.findIndex(({scale}) => scale === value);
  const getStepProps = size => ({
    disabled: !size,
    onPress: () => onChange(size.scale),
  });
  return (
    <Card style={styles.card}>
      <IconButton
        icon="format-font-size-decrease"
        label="Smaller text"
        color="accent"
        {...getStepProps(TEXT_SIZES[index - 1])}
      />
      <AppText aria-live="polite" variant="bodyStrong">
        {TEXT_SIZES[index].label}
      </AppText>
      <IconButton
        icon="format-font-size-increase"
        label="Larger text"
        color="accent"
        {...getStepProps(TEXT_SIZES[index + 1])}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 8,
  },
});

export default TextSizePicker;
