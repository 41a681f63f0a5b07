import {useEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {LIST_WINDOW_SIZE} from '../../assets/spacing';
import {selectTurns} from '../../redux/assistantSlice';
import Answer from './Answer';
import Question from './Question';

const AT_END_DISTANCE = 24;
/** Anchors on the latest question, so that text being read stays put while the answer grows below it. */
const QUESTION_ANCHOR = {minIndexForVisible: 1};

const TurnList = ({onEditQuestion}) => {
  const turns = useSelector(selectTurns);
  const listRef = useRef(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const latestQuestion = turns[1];

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [latestQuestion?.id]);

  const renderTurn = ({item: turn, index}) => {
    if (turn.role === 'user') {
      return <Question turn={turn} />;
    }
    return index === 0 ? (
      <Answer
        isLatest
        turn={turn}
        onEditQuestion={() => onEditQuestion(latestQuestion, turn)}
      />
    ) : (
      <Answer turn={turn} />
    );
  };

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={turns}
      renderItem={renderTurn}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={isAtEnd ? undefined : QUESTION_ANCHOR}
      contentContainerStyle={styles.content}
      onScroll={({nativeEvent}) =>
        setIsAtEnd(nativeEvent.contentOffset.y < AT_END_DISTANCE)
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {gap: 12, paddingHorizontal: 12, paddingVertical: 8},
});

export default TurnList;
