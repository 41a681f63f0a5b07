import {useNavigation, usePreventRemove} from '@react-navigation/native';

import {useFeedback} from '../hooks/useFeedback';

/** While `hasUnsentWork`, leaving the screen asks `title` first. */
export const useDiscardGuard = (hasUnsentWork, title) => {
  const navigation = useNavigation();
  const {confirmAction} = useFeedback();
  usePreventRemove(hasUnsentWork, async ({data}) => {
    if (
      await confirmAction({
        title,
        message: "It hasn't been sent.",
        confirmLabel: 'Discard',
        isDestructive: true,
      })
    ) {
      navigation.dispatch(data.action);
    }
  });
};
