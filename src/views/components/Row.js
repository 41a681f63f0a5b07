import {I18nManager, StyleSheet, View} from 'react-native';

import {SCREEN_MARGIN} from '../../assets/spacing';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** A list row. A pressable one ends in a chevron unless `trailing` is given, even as null. */
const Row = ({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  isDestructive,
  onPress,
  ...touchableProps
}) => {
  const chevron = onPress && (
    <Icon
      name={I18nManager.isRTL ? 'chevron-left' : 'chevron-right'}
      size={20}
      color="textSecondary"
    />
  );
  const content = (
    <>
      {icon ? (
        <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'error' : 'text'}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      feedback="highlight"
      label={subtitle ? `${title}, ${subtitle}` : title}
      style={styles.row}
      onPress={onPress}
      {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  text: {flex: 1},
});

export default Row;
