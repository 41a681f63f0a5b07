import {ScrollView, StyleSheet, View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {useIsCompact} from '../hooks/useIsCompact';
import {useTheme} from '../theme/themeContext';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Logo from './Logo';

/** An illustration, one sentence and one action (Button props). Also for errors and offline. */
const EmptyState = ({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  children,
}) => {
  const {text, fill} = useTheme().tones[tone];
  const color = tone === 'accent' ? 'accent' : text;
  const size = useIsCompact() ? 88 : 136;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled">
      <View
        style={[
          styles.illustration,
          {width: size, height: size, backgroundColor: fill},
        ]}>
        {icon ? (
          <Icon name={icon} size={Math.round(size * 0.44)} color={color} />
        ) : (
          <Logo size={Math.round(size * 0.56)} color={color} />
        )}
      </View>
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 36,
    paddingTop: 24,
    paddingBottom: 56,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 16,
    borderRadius: RADII.round,
  },
  action: {minWidth: 160, marginTop: 16, paddingHorizontal: 20},
});

export default EmptyState;
