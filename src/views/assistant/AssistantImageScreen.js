import {loadQuestionImageUri} from '../../redux/assistantSlice';
import MediaView from '../media/MediaView';
import {useThunkResult} from '../media/useThunkResult';
import ViewerFrame from '../media/ViewerFrame';

const AssistantImageScreen = ({route}) => {
  const {value: uri, error} = useThunkResult(
    loadQuestionImageUri,
    route.params.turnId,
  );
  return (
    <ViewerFrame title="Photo">
      <MediaView kind="image" uri={uri} hasFailed={Boolean(error)} />
    </ViewerFrame>
  );
};

export default AssistantImageScreen;
