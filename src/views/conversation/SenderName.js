import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {AVATAR_FILLS} from '../../assets/palette';
import {selectContact} from '../../redux/contactsSlice';
import {getContactName} from '../../text/names';
import AppText from '../components/AppText';
import {getAvatarFill} from '../components/Avatar';
import {useTheme} from '../theme/themeContext';

/** For each of AVATAR_FILLS, the tone of the nearest hue, which is legible in both themes. */
const NAME_TONES = ['accent', 'lan', 'direct', 'relay', 'error', 'queued'];

const SenderName = ({id}) => {
  const {tones} = useTheme();
  const name = useSelector(state => getContactName(selectContact(state, id)));
  const tone = NAME_TONES[AVATAR_FILLS.indexOf(getAvatarFill(id))];
  return (
    <AppText
      variant="secondaryStrong"
      color={tones[tone].text}
      numberOfLines={1}
      style={styles.name}>
      {name}
    </AppText>
  );
};

const styles = StyleSheet.create({
  name: {paddingHorizontal: 4},
});

export default SenderName;
