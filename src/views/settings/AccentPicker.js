import {StyleSheet, View} from 'react-native';

import {ACCENTS} from '../../assets/accents';
import {RADII, TOUCH_TARGET} from '../../assets/spacing';
import Card from '../components/Card';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import {createTheme} from '../theme/createTheme';
import {useTheme} from '../theme/themeContext';

const AccentPicker = ({value, onChange}) => {
  const theme = useTheme();
  return (
    <Card>
      <View
        role="radiogroup"
        aria-label="Accent colour"
        style={styles.swatches}>
        {Object.entries(ACCENTS).map(([accentColor, {label}]) => {
          const {colors} = createTheme({...theme, accentColor});
          return (
            <Touchable
              key={accentColor}
              role="radio"
              label={label}
              aria-checked={accentColor === value}
              style={[styles.swatch, {backgroundColor: colors.accent}]}
              onPress={() => onChange(accentColor)}>
              {accentColor === value && (
                <Icon name="check" color={colors.onAccent} />
              )}
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', justifyContent: 'space-between'},
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.round,
  },
});

export default AccentPicker;
