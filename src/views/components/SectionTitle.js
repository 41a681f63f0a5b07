import {StyleSheet} from 'react-native';

import AppText from './AppText';

const SectionTitle = ({style, children}) => (
  <AppText
    role="heading"
    variant="secondaryStrong"
    color="textSecondary"
    style={[styles.title, style]}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: {paddingHorizontal: 4, paddingTop: 4, paddingBottom: 8},
});

export default SectionTitle;
