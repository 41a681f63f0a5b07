import {StyleSheet, View} from 'react-native';

import PostImage from './PostImage';

/** By image count. Each column lists the indexes of its images. */
const LAYOUTS = {
  1: {aspectRatio: 4 / 3, columns: [[0]]},
  2: {aspectRatio: 16 / 9, columns: [[0], [1]]},
  3: {aspectRatio: 4 / 3, columns: [[0], [1, 2]]},
  4: {
    aspectRatio: 4 / 3,
    columns: [
      [0, 2],
      [1, 3],
    ],
  },
};

const PostImageGrid = ({post}) => {
  const {aspectRatio, columns} = LAYOUTS[post.images.length];
  return (
    <View style={styles.frame}>
      <View style={[styles.grid, {aspectRatio}]}>
        {columns.map(indexes => (
          <View key={indexes[0]} style={styles.column}>
            {indexes.map(index => (
              <PostImage key={index} post={post} index={index} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Extends over the card's padding.
  frame: {marginHorizontal: -16},
  grid: {flexDirection: 'row', gap: 2, width: '100%'},
  column: {flex: 1, gap: 2},
});

export default PostImageGrid;
