import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {LIST_WINDOW_SIZE} from '../../assets/spacing';
import {MINUTE_MS} from '../../durations';
import {
  markCallsAsSeen,
  selectCallHistory,
  selectMissedCallCount,
} from '../../redux/callsSlice';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import {formatDayAndTime} from '../format/time';
import {useIsForeground} from '../hooks/useIsForeground';
import {useNow} from '../hooks/useNow';
import {useRunAction} from '../hooks/useRunAction';
import CallRecordMenu from './CallRecordMenu';
import CallRow from './CallRow';

const CallsScreen = ({navigation}) => {
  const runAction = useRunAction();
  const records = useSelector(selectCallHistory);
  const missedCount = useSelector(selectMissedCallCount);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const now = useNow(MINUTE_MS);
  const [menu, setMenu] = useState(null);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const openMenu = useCallback(
    record => setMenu({record, isVisible: true}),
    [],
  );
  const openNewCall = () => navigation.navigate('NewCall');

  useEffect(() => {
    if (isVisible && missedCount > 0) {
      runAction(markCallsAsSeen());
    }
  }, [isVisible, missedCount, runAction]);

  return (
    <Screen
      isTab
      isPlain
      title="Calls"
      actions={[
        {icon: 'phone-plus-outline', label: 'New call', onPress: openNewCall},
      ]}>
      {records.length === 0 ? (
        <EmptyState
          icon="phone-outline"
          title="No calls yet"
          message="Calls are end-to-end encrypted, and work on the same Wi-Fi without internet."
          action={{label: 'Start a call', icon: 'phone', onPress: openNewCall}}
        />
      ) : (
        <FlatList
          ref={listRef}
          windowSize={LIST_WINDOW_SIZE}
          data={records}
          contentContainerStyle={styles.list}
          renderItem={({item}) => (
            <CallRow
              record={item}
              timeText={formatDayAndTime(item.startedAt, now)}
              onPress={openMenu}
            />
          )}
        />
      )}
      {menu && (
        <CallRecordMenu
          {...menu}
          onClose={() => setMenu({...menu, isVisible: false})}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {paddingVertical: 8},
});

export default CallsScreen;
