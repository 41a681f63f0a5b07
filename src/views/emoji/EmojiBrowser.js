import {useDeferredValue, useMemo, useState} from 'react';
import {View} from 'react-native';

import SearchField from '../components/SearchField';
import SectionTitle from '../components/SectionTitle';
import {createThemedStyles} from '../theme/themeContext';
import {EMOJI_CATEGORIES, loadEmojiCatalog, searchEmoji} from './emojiCatalog';
import EmojiCategoryTabs from './EmojiCategoryTabs';
import EmojiGrid from './EmojiGrid';

/** Shows a category, search results, or the skin tones of the emoji that was long-pressed. */
const EmojiBrowser = ({onPick}) => {
  const styles = useStyles();
  const [catalog] = useState(loadEmojiCatalog);
  const [selection, setSelection] = useState({
    category: EMOJI_CATEGORIES[0],
    query: '',
  });
  const {category, query, baseEmoji} = useDeferredValue(selection);

  const {title, entries} = useMemo(() => {
    if (baseEmoji) {
      return {title: 'Skin tones', entries: [baseEmoji, ...baseEmoji.skins]};
    }
    return query.trim()
      ? {title: 'Results', entries: searchEmoji(catalog, query)}
      : {
          title: category.label,
          entries: catalog.filter(({group}) => group === category.group),
        };
  }, [catalog, category, query, baseEmoji]);

  return (
    <View style={styles.browser}>
      <SearchField
        label="Search emoji"
        value={selection.query}
        style={styles.search}
        onChangeText={text => setSelection({category, query: text})}
      />
      <SectionTitle>{title}</SectionTitle>
      <EmojiGrid
        key={title}
        entries={entries}
        onPick={onPick}
        onOpenSkinTones={entry =>
          setSelection({...selection, baseEmoji: entry})
        }
      />
      <EmojiCategoryTabs
        selectedCategory={category}
        onSelect={next => setSelection({category: next, query: ''})}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({colors}) => ({
  browser: {flexShrink: 1, height: 440},
  search: {marginHorizontal: 0, marginTop: 0, backgroundColor: colors.surface},
}));

export default EmojiBrowser;
