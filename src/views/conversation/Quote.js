import {View} from 'react-native';

import {RADII} from '../../assets/spacing';
import {summarizeMessage} from '../../text/messageSummary';
import {getFirstName} from '../../text/names';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import {usePeople} from '../hooks/usePeople';
import {createThemedStyles} from '../theme/themeContext';

const Quote = ({quote}) => {
  const styles = useStyles();
  const people = usePeople();
  const {icon, text} = summarizeMessage(quote, people);
  return (
    <View testID="quote" style={styles.quote}>
      <AppText
        variant="secondaryStrong"
        color="onAccentContainer"
        numberOfLines={1}>
        {getFirstName(people.getName(quote.senderId))}
      </AppText>
      <View style={styles.summary}>
        {icon && (
          <Icon isInline name={icon} size={15} color="outgoingTextSecondary" />
        )}
        <AppText
          variant="secondary"
          color="outgoingTextSecondary"
          numberOfLines={2}
          style={styles.text}>
          {text}
        </AppText>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors, isDark}) => ({
  quote: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderStartWidth: 3,
    borderStartColor: colors.accent,
    borderRadius: RADII.tile,
    backgroundColor: isDark ? colors.pressed : colors.background,
  },
  summary: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flexShrink: 1},
}));

export default Quote;
