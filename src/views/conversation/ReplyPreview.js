import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import IconButton from '../components/IconButton';
import {createThemedStyles} from '../theme/themeContext';
import Quote from './Quote';

const ReplyPreview = ({quote, onCancel}) => {
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      <View style={styles.quote}>
        <Quote quote={quote} />
      </View>
      <IconButton
        icon="close"
        size={20}
        label="Cancel reply"
        onPress={onCancel}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 6,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  quote: {flex: 1},
}));

export default ReplyPreview;
