import {useMemo} from 'react';
import {Text} from 'react-native';

import {splitLinks} from '../../text/links';
import {useFeedback} from '../hooks/useFeedback';
import {usePlatform} from '../hooks/usePlatform';
import {createThemedStyles} from '../theme/themeContext';
import AppText from './AppText';

/** An AppText whose web and email addresses open on a tap. It fetches nothing. */
const LinkedText = ({text, onLinkLongPress, ...textProps}) => {
  const styles = useStyles();
  const {linking} = usePlatform();
  const {showToast} = useFeedback();
  const segments = useMemo(() => splitLinks(text), [text]);

  const openLink = url =>
    linking
      .openUrl(url)
      .catch(() => showToast('No app on this phone can open that link.'));

  return (
    <AppText {...textProps}>
      {segments.map((segment, index) =>
        segment.url ? (
          <Text
            key={index}
            role="link"
            style={styles.link}
            onPress={() => openLink(segment.url)}
            onLongPress={onLinkLongPress}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  link: {color: colors.onAccentContainer, textDecorationLine: 'underline'},
}));

export default LinkedText;
