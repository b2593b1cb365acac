import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { Dialog, PaperProvider } from 'react-native-paper';
import { useCameraDevice } from 'react-native-vision-camera';
import { NativeCameraView } from '../../src/services/device/native/NativeCameraView';
import { NativeDatePicker } from '../../src/services/device/native/NativeDatePicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  usePhotoOutput: () => ({
    capturePhotoToFile: async () => ({ filePath: '/tmp/capture.jpg' }),
  }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.useFakeTimers());

describe('camera', () => {
  function renderCamera(device) {
    const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
    useCameraDevice.mockReturnValue(device);
    render(<NativeCameraView {...props} isActive isTorchOn purpose="photo" />);
    return props;
  }
  const getCameraProps = () => screen.UNSAFE_getByType('Camera').props;

  test('returns a capture as a file URI', async () => {
    const { ref } = renderCamera({});

    expect(await ref.current.capturePhoto()).toBe('file:///tmp/capture.jpg');
  });

  test('sets no torch mode before it has started', () => {
    renderCamera({ hasTorch: true });

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  test.each([
    [true, 'on'],
    [false, undefined],
  ])('with hasTorch %s, sets the torch mode to %s', (hasTorch, expected) => {
    renderCamera({ hasTorch });

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe(expected);
  });

  test('reports an error when no device appears before the timeout', () => {
    const { onError } = renderCamera(undefined);

    jest.advanceTimersByTime(5000);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('date picker', () => {
  const controls = Platform.select({
    ios: {
      pickDate(date) {
        fireEvent(
          screen.UNSAFE_getByType('DateTimePicker'),
          'valueChange',
          {},
          date,
        );
        fireEvent.press(screen.getByText('Done'));
      },
      dismiss: () => screen.UNSAFE_getByType(Dialog).props.onDismiss(),
    },
    android: {
      pickDate: date =>
        DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
      dismiss: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
    },
  });

  function renderPicker() {
    const props = { onConfirm: jest.fn(), onCancel: jest.fn() };
    render(
      <NativeDatePicker
        {...props}
        mode="date"
        value={new Date(0)}
        title="Due date"
        confirmLabel="Done"
      />,
      { wrapper: PaperProvider },
    );
    return props;
  }

  test('confirms the picked date', () => {
    const { onConfirm } = renderPicker();
    const expected = new Date(2027, 2, 16);

    controls.pickDate(expected);

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  test('cancels when it is dismissed', () => {
    const { onCancel } = renderPicker();

    controls.dismiss();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
