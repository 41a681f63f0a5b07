import {HOUR_MS} from '../../src/durations';

const FlatList = jest.requireActual(
  'react-native/Libraries/Lists/FlatList',
).default;

/** A FlatList whose batch timer, which would update it outside `act`, never fires during a test. */
const StaticFlatList = props => (
  <FlatList {...props} updateCellsBatchingPeriod={HOUR_MS} />
);

export default StaticFlatList;
