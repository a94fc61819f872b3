import { act, renderHook } from '@testing-library/react-native';

import { SheetContext } from '@/components/ui/Sheet';
import { PHOTO } from '@test/fakeCapture';

import { useCaptureSubmission } from './useCaptureSubmission';

test('ignores media that arrives while the sheet closes with stale props', async () => {
  const onCapture = jest.fn();
  const { result } = await renderHook(() => useCaptureSubmission({ isOpen: true, onCapture }), {
    wrapper: ({ children }) => <SheetContext value={{ current: false }}>{children}</SheetContext>,
  });

  await act(() => result.current.submit(PHOTO));

  expect(onCapture).not.toHaveBeenCalled();
});
