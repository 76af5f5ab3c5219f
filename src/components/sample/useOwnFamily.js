import { useStore } from 'react-redux';
import { useAsk, useAttempt } from '../../hooks/useFeedback';
import { keepSampleFamily, selectIsSample } from '../../redux/slices/sample/sampleFamily';

const QUESTION = {
  title: 'Keep the sample family as your own?',
  message: 'The sample is only for looking around. A family of your own can be shared and saved.',
  choices: [{ label: 'Keep it and go on' }],
};

/** A function that resolves with whether the family is the user's own, asking to keep a sample. */
export function useOwnFamily() {
  const { getState } = useStore();
  const ask = useAsk();
  const attempt = useAttempt();
  return async () =>
    !selectIsSample(getState()) || ((await ask(QUESTION)) && attempt(keepSampleFamily()));
}
