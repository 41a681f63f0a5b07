import {useFeedback} from './useFeedback';
import {useRunAction} from './useRunAction';

/** Returns a `runAction` that first passes `question` to `confirmAction`. A refusal resolves with false. */
export const useConfirmAndRun = () => {
  const runAction = useRunAction();
  const {confirmAction} = useFeedback();
  return async (question, thunk, errorTexts) =>
    (await confirmAction(question)) && runAction(thunk, errorTexts);
};
