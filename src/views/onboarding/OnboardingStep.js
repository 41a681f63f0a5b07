import {StyleSheet, View} from 'react-native';

import AppText from '../components/AppText';
import Screen from '../components/Screen';

const OnboardingStep = ({title, message, footer, children}) => (
  <Screen
    isPlain
    isScrollable
    footer={footer && <View style={styles.footer}>{footer}</View>}>
    <View style={styles.content}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {children}
    </View>
  </Screen>
);

const styles = StyleSheet.create({
  content: {gap: 16, paddingHorizontal: 8, paddingTop: 16},
  heading: {gap: 8, marginBottom: 12},
  footer: {paddingHorizontal: 8},
});

export default OnboardingStep;
