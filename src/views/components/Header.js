import {useNavigation} from '@react-navigation/native';
import {I18nManager, StyleSheet, View} from 'react-native';

import {SCREEN_MARGIN} from '../../assets/spacing';
import AppText from './AppText';
import IconButton from './IconButton';

/** `actions` is an array of IconButton props. `children` replace the title. */
const Header = ({title, isTab, actions = [], children}) => {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          icon={I18nManager.isRTL ? 'arrow-right' : 'arrow-left'}
          label="Back"
          color="onHeader"
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.content}>
        {children}
        {Boolean(title) && (
          <AppText
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            color="onHeader"
            numberOfLines={1}
            style={!isTab && styles.title}>
            {title}
          </AppText>
        )}
      </View>
      {actions.map(action => (
        <IconButton key={action.label} color="onHeader" {...action} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: 6,
    paddingVertical: 8,
  },
  tabHeader: {paddingStart: SCREEN_MARGIN, gap: 4},
  content: {flex: 1},
  title: {marginStart: 10},
});

export default Header;
