import {View} from 'react-native';

import {RADII, SCREEN_MARGIN, TOUCH_TARGET} from '../../assets/spacing';
import {createThemedStyles} from '../theme/themeContext';
import Icon from './Icon';
import IconButton from './IconButton';
import Input from './Input';

const SearchField = ({label, value, onChangeText, style, ...inputProps}) => {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={22} color="textSecondary" />
      <Input
        label={label}
        placeholder="Search"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        style={styles.input}
        onChangeText={onChangeText}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          size={20}
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    marginTop: 14,
    marginBottom: 6,
    paddingStart: 12,
    borderRadius: RADII.round,
    backgroundColor: colors.field,
  },
  input: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingHorizontal: 8},
}));

export default SearchField;
