import { act, renderHook } from '@testing-library/react-native';
import { useContext } from 'react';
import { Provider } from 'react-redux';
import { pass } from '../../../test/app';
import { TOAST_MS } from '../../config/messages';
import { ToastContext, useToast } from '../../hooks/useFeedback';
import { createAppStore } from '../../redux/store';
import FeedbackProvider from './FeedbackProvider';

function renderToasts() {
  jest.useFakeTimers();
  const store = createAppStore();
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <FeedbackProvider>{children}</FeedbackProvider>
    </Provider>
  );
  return renderHook(() => ({ toast: useToast(), shown: useContext(ToastContext) }), { wrapper });
}

test('a message that lapses does not take the next one with it', async () => {
  const { result } = renderToasts();
  act(() => result.current.toast('First'));
  act(() => {
    result.current.toast('Second');
    jest.advanceTimersByTime(TOAST_MS);
  });
  expect(result.current.shown?.message).toBe('Second');
  await pass(TOAST_MS);
  expect(result.current.shown).toBeNull();
});
