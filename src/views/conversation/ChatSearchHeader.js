import {I18nManager, StyleSheet, View} from 'react-native';

import IconButton from '../components/IconButton';
import SearchField from '../components/SearchField';

const ChatSearchHeader = ({search}) => (
  <View style={styles.header}>
    <IconButton
      icon={I18nManager.isRTL ? 'arrow-right' : 'arrow-left'}
      label="Close search"
      color="onHeader"
      onPress={search.closeSearch}
    />
    <SearchField
      autoFocus
      label="Search this chat"
      placeholder="Search this chat"
      value={search.query}
      style={styles.field}
      onChangeText={search.changeQuery}
    />
  </View>
);

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', paddingStart: 6},
  field: {flex: 1, marginStart: 4, marginTop: 8, marginBottom: 8},
});

export default ChatSearchHeader;
