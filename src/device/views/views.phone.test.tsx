import { afterEach, describe, expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { createRef } from 'react';
import { AppState, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import type { SignaturePadHandle, ViewfinderHandle } from '@/services/ports/views';
import { deviceViews } from '.';

jest.mock('expo-camera', () => ({
  ...jest.requireActual<object>('expo-camera'),
  useCameraPermissions: jest.fn(),
}));

const { Viewfinder, SignaturePad, HtmlPreview, DatePicker } = deviceViews;

afterEach(() => void jest.useRealTimers());

describe('the viewfinder', () => {
  function show(granted: boolean, zoom = 0) {
    const [onState, checkPermission] = [jest.fn(), jest.fn()];
    const ref = createRef<ViewfinderHandle>();
    jest.mocked(useCameraPermissions).mockReturnValue([{ granted }, jest.fn(), checkPermission] as never);
    render(<Viewfinder ref={ref} flash={false} torch={false} zoom={zoom} onState={onState} />);
    return { onState, checkPermission, capture: () => ref.current!.capture() };
  }

  test('reports a refusal, and looks again when the user comes back from Settings', () => {
    const { onState, checkPermission } = show(false);
    expect(onState).toHaveBeenCalledWith('denied');
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
    expect(checkPermission).toHaveBeenCalled();
  });

  test('takes two quick shots one after the other', async () => {
    let busy = false;
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async () => {
      if (busy) throw new Error('Camera is not ready yet');
      busy = true;
      await new Promise((resolve) => setTimeout(resolve));
      busy = false;
      return { uri: 'file:///shot.jpg' } as never;
    });
    const { capture } = show(true);
    expect(await Promise.all([capture(), capture()])).toEqual(['file:///shot.jpg', 'file:///shot.jpg']);
  });

  test('takes the next shot after one that is never answered', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValue({ uri: 'file:///shot.jpg' } as never);
    const { capture } = show(true);
    const shots = Promise.allSettled([capture(), capture()]);
    await jest.runAllTimersAsync();
    expect(await shots).toMatchObject([{ status: 'rejected' }, { value: 'file:///shot.jpg' }]);
  });

  test('is not ready after failing to start, whatever iOS says next', () => {
    const { onState } = show(true);
    const { onMountError, onCameraReady } = screen.UNSAFE_getByType(CameraView).props;
    onMountError();
    onCameraReady();
    expect(onState.mock.calls).toEqual([['unavailable']]);
  });

  test('zooms from the first step, and up to about 8 times', () => {
    // Each platform's own formula, with a usual camera's greatest zoom.
    const [none, firstStep, most] = [0, 1 / 8, 1].map((ours) => {
      show(true, ours);
      const { zoom } = screen.UNSAFE_getByType(CameraView).props;
      return Platform.OS === 'ios' ? 150 ** zoom : Math.max(1, 8 * zoom);
    });
    expect(none).toBe(1);
    expect(firstStep).toBeGreaterThan(1.25);
    expect(most).toBeCloseTo(8, 0);
  });

  test('names a full disk when iOS answers without a file', async () => {
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({} as never);
    await expect(show(true).capture()).rejects.toThrow('common.errors.diskFull');
  });
});

test.each([
  ['EMPTY', null],
  ['data:image/png;base64,AQID', Uint8Array.of(1, 2, 3)],
])('the signature pad reads %s as %j', async (data, png) => {
  const ref = createRef<SignaturePadHandle>();
  const injectJavaScript = () =>
    fireEvent(screen.UNSAFE_getByType(WebView), 'message', { nativeEvent: { data } });
  render(<SignaturePad ref={ref} label="Signature" onDrawing={jest.fn()} />, {
    createNodeMock: () => ({ injectJavaScript }),
  });
  expect(await ref.current!.read()).toEqual(png);
});

test('the signature pad starts anew when Android ends its web process', () => {
  render(<SignaturePad label="Signature" onDrawing={jest.fn()} />);
  const dead = screen.UNSAFE_getByType(WebView);
  fireEvent(dead, 'renderProcessGone');
  expect(screen.UNSAFE_getByType(WebView) === dead).toBe(false);
});

test('the preview fits the page to its width and runs no scripts', () => {
  render(<HtmlPreview html="<p>" contentWidth={794} label="Page 1" />);
  expect(screen.UNSAFE_getByType(WebView).props).toMatchObject({
    javaScriptEnabled: false,
    textZoom: 100,
    source: { html: expect.stringContaining('width=794') },
  });
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('the preview starts anew on %s', (event) => {
  render(<HtmlPreview html="<p>" contentWidth={794} label="Page 1" />);
  const dead = screen.UNSAFE_getByType(WebView);
  fireEvent(dead, event);
  expect(screen.UNSAFE_getByType(WebView) === dead).toBe(false);
});

test('picking a day keeps the time of day', () => {
  const onPick = jest.fn();
  const value = new Date(2027, 0, 31, 9, 30).getTime();
  render(<DatePicker value={value} label="Date" language="en" onPick={onPick} onDismiss={jest.fn()} />);

  const day = new Date(2027, 1, 3);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, day);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0].onValueChange!({} as never, day);
  }
  expect(onPick.mock.calls).toEqual([[new Date(2027, 1, 3, 9, 30).getTime()]]);
});
