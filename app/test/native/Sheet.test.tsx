import { useImperativeHandle } from 'react';
import { Portal } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import BottomSheet from '@gorhom/bottom-sheet';
import { render } from '@testing-library/react-native';

import { TallSheet } from '../../src/components/Sheet';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, default: jest.fn() }));
jest.mock('../../src/hooks/useFormPresence', () => ({ useFormPresence: jest.fn() }));
jest.useFakeTimers();

/** Renders a sheet whose mount animation never starts, and returns its `snapToIndex` mock. */
function renderOffScreenSheet() {
  const snapToIndex = jest.fn();
  BottomSheet.mockImplementation(function OffScreenSheet({ ref }) {
    useImperativeHandle(ref, () => ({ snapToIndex }));
    return null;
  });
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Portal.Host>
        <TallSheet onClose={jest.fn()} />
      </Portal.Host>
    </SafeAreaInsetsContext>,
  );
  return snapToIndex;
}

it('retries opening a sheet that stays off screen', () => {
  const snapToIndex = renderOffScreenSheet();

  jest.advanceTimersByTime(1000);

  expect(snapToIndex.mock.calls).toEqual([[0], [0]]);
});

it.each(['onAnimate', 'onChange'])('does not reopen a sheet after %s', callbackName => {
  const snapToIndex = renderOffScreenSheet();
  const [sheetProps] = BottomSheet.mock.lastCall;

  sheetProps[callbackName]();
  jest.advanceTimersByTime(1000);

  expect(snapToIndex).not.toHaveBeenCalled();
});
