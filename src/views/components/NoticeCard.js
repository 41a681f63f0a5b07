import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import ButtonRow from './ButtonRow';
import Card from './Card';
import IconTile from './IconTile';

/** A card that explains a state. `children` are its buttons. */
const NoticeCard = ({icon, tone, title, message, style, children}) => (
  <Card style={style}>
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </View>
    {children && <ButtonRow>{children}</ButtonRow>}
  </Card>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12},
  text: {flex: 1, gap: 2},
});

export default NoticeCard;
