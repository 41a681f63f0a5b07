import {View} from 'react-native';

import Button from '../components/Button';
import NoticeCard from '../components/NoticeCard';
import {describeFailure} from './answerFailures';

const FailureCard = ({errorCode, onRetry, onEdit}) => {
  const {needsEdit, ...cardProps} = describeFailure(errorCode);
  return (
    <View role="alert">
      <NoticeCard {...cardProps}>
        {needsEdit ? (
          <Button variant="tonal" label="Edit question" onPress={onEdit} />
        ) : (
          <Button variant="tonal" label="Try again" onPress={onRetry} />
        )}
      </NoticeCard>
    </View>
  );
};

export default FailureCard;
