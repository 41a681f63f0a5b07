import {useNavigation, useRoute} from '@react-navigation/native';

import EmptyState from '../components/EmptyState';

/** For a screen whose read of local storage failed. Its action opens the screen afresh. */
const ReadErrorState = () => {
  const navigation = useNavigation();
  const {name, params} = useRoute();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title="Couldn't load your files"
      message="This phone's storage couldn't be read."
      action={{
        label: 'Try again',
        onPress: () => navigation.replace(name, params),
      }}
    />
  );
};

export default ReadErrorState;
