import { act, renderHook } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { useAsyncAction } from './useAsyncAction';
import { captureWarnings } from '../../../tests/support/warnings';

test('a second call before the first settles is ignored', async () => {
  const action = jest.fn().mockResolvedValue(undefined);
  const { result } = renderHook(() => useAsyncAction(action));

  await act(async () => {
    result.current.run();
    result.current.run();
  });

  expect(action).toHaveBeenCalledTimes(1);
});

test('a rejection is shown as an error toast', async () => {
  captureWarnings();
  const showToast = jest.spyOn(Toast, 'show');
  const { result } = renderHook(() => useAsyncAction(() => Promise.reject(new Error('failed'))));

  await act(async () => result.current.run());

  expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ type: 'error' }));
});

test('the action can run again after a rejection', async () => {
  captureWarnings();
  const action = jest.fn().mockRejectedValue(new Error('failed'));
  const { result } = renderHook(() => useAsyncAction(action));
  await act(async () => result.current.run());

  await act(async () => result.current.run());

  expect(action).toHaveBeenCalledTimes(2);
});
