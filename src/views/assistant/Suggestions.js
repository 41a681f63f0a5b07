import {StyleSheet, View} from 'react-native';

import EmptyState from '../components/EmptyState';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';

const SUGGESTIONS = [
  {
    icon: 'image-search-outline',
    title: 'Ask about a photo',
    text: 'What is this?',
    needsImage: true,
  },
  {
    icon: 'pencil-outline',
    title: 'Write a message',
    text: 'Help me write a message to ',
  },
  {
    icon: 'translate',
    title: 'Translate something',
    text: 'Translate this into English: ',
  },
  {
    icon: 'lightbulb-outline',
    title: 'Explain a topic',
    text: 'Explain in simple words: ',
  },
];

/** The empty state. Each suggestion starts a question, so the list is hidden once there is typed text. */
const Suggestions = ({hasTypedText, onSelect}) => (
  <EmptyState
    icon="creation"
    title="How can I help?"
    message="Ask a question or add a photo. The assistant can't see your chats.">
    {!hasTypedText && (
      <View style={styles.list}>
        <RowGroup>
          {SUGGESTIONS.map(suggestion => (
            <Row
              key={suggestion.title}
              icon={suggestion.icon}
              title={suggestion.title}
              trailing={null}
              onPress={() => onSelect(suggestion)}
            />
          ))}
        </RowGroup>
      </View>
    )}
  </EmptyState>
);

const styles = StyleSheet.create({
  list: {alignSelf: 'stretch', marginTop: 12, marginBottom: -40},
});

export default Suggestions;
