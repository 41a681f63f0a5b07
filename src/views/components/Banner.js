import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {SCREEN_MARGIN, TOUCH_TARGET, TRANSITION_MS} from '../../assets/spacing';
import {useTheme} from '../theme/themeContext';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** A full-width notice at the top of a screen. `action` is `{label, onPress}`. */
const Banner = ({tone = 'warning', icon, message, action, onDismiss}) => {
  const {tones, textScale} = useTheme();
  const {text, fill} = tones[tone];
  return (
    <Animated.View
      aria-live="polite"
      entering={FadeIn.duration(TRANSITION_MS)}
      style={[styles.banner, {backgroundColor: fill}]}>
      <Icon name={icon} size={20} color={text} />
      <View style={styles.content}>
        <AppText
          variant="secondary"
          color={text}
          style={[styles.message, {flexBasis: 152 * textScale}]}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={action.onPress}>
            <AppText
              variant="secondary"
              color={text}
              style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          size={18}
          label="Dismiss"
          color={text}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 4,
    paddingVertical: 10,
  },
  // With flexShrink too, Yoga would ignore flexBasis and never wrap the action.
  message: {flexGrow: 1, maxWidth: '100%'},
  // The touch target extends into the padding of `content`.
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -10,
    paddingVertical: 10,
  },
  actionLabel: {fontWeight: '700'},
  dismiss: {marginHorizontal: -12},
});

export default Banner;
