import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { AppState, Image, PixelRatio, Platform, StyleSheet } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { isDiskFull } from '@/utils/errors';
import { draw, DrawingStage } from './DrawingStage';
import { resize } from './resize';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const ON_ANDROID = Platform.OS === 'android';
const WHOLE_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
const WHOLE_PNG = Uint8Array.of(0x89, 0x50, 0xae, 0x42, 0x60, 0x82);
const JPEG = { format: 'jpeg', quality: 0.8 } as const;
const MASKED = {
  svg: '<svg viewBox="0 0 4 3"><rect width="1" height="1"/></svg>',
  width: 800,
  height: 600,
  backgroundUri: 'file:///photo.jpg',
};

const saved = new File(Paths.cache, 'saved.jpg');

function givenPicture(width: number, height: number) {
  saved.write(WHOLE_JPEG);
  const release = jest.fn();
  const saveAsync = jest.fn(async (_options: object) => ({ uri: saved.uri, width, height }));
  const renderAsync = async () => ({ width, height, saveAsync, release });
  const context = { resize: jest.fn(), rotate: jest.fn(), renderAsync, release };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { ...context, saveAsync };
}

beforeEach(() => void jest.clearAllMocks());

test.each([
  [4032, 3024, [{ width: 2048, height: 1536 }]],
  [3024, 4032, [{ width: 1536, height: 2048 }]],
  [9000, 1, [{ width: 2048, height: 1 }]],
  [640, 480, []],
])('%i by %i pixels is resized to %j', async (width, height, sizes) => {
  const picture = givenPicture(width, height);
  await resize('file:///photo.jpg', 2048, JPEG);
  expect(picture.resize.mock.calls.flat()).toEqual(sizes);
  expect(picture.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('the bitmaps are released even if saving fails', async () => {
  const picture = givenPicture(4032, 3024);
  picture.saveAsync.mockRejectedValue(new Error('No space left on device'));
  await expect(resize('file:///photo.jpg', 2048, JPEG, 90)).rejects.toThrow('No space left');
  expect(picture.release).toHaveBeenCalledTimes(3);
});

test('a picture that a full disk cut off on Android is removed, and never handed on', async () => {
  givenPicture(4032, 3024);
  saved.write(WHOLE_JPEG.slice(0, -1));
  const refused = await resize('file:///photo.jpg', 2048, JPEG).then(() => false, isDiskFull);
  // iOS writes all or fails by itself.
  expect({ refused, kept: saved.exists }).toEqual({ refused: ON_ANDROID, kept: !ON_ANDROID });
});

describe('a drawing', () => {
  const captured = new File(Paths.cache, 'capture.png');
  const answer = ON_ANDROID ? captured.uri : captured.uri.replace('file://', '');
  const result = { uri: saved.uri, width: 800, height: 600 };
  const shownPhotos = () => screen.UNSAFE_queryAllByType(Image);

  function startDrawing(drawing = MASKED) {
    jest.useFakeTimers();
    givenPicture(800, 600);
    captured.write(WHOLE_PNG);
    jest.mocked(captureRef).mockResolvedValue(answer);
    render(<DrawingStage>{null}</DrawingStage>);
    const settled = jest.fn();
    void draw(drawing, JPEG).then(settled, (error: Error) => settled(error.message));
    return (outcome: unknown) => waitFor(() => expect(settled).toHaveBeenCalledWith(outcome));
  }

  /** Waits for the photo to be on stage, acts as the phone would, and waits for it to go. */
  async function sit(phone: (photo: ReturnType<typeof shownPhotos>[number]) => void) {
    const photo = await waitFor(() => screen.UNSAFE_getByType(Image));
    phone(photo);
    await waitFor(() => expect(shownPhotos().includes(photo)).toBe(false), { interval: 10 });
  }

  test('is captured only once its photo has loaded, with the shapes over all of it', async () => {
    const endsWith = startDrawing();
    await sit((photo) => {
      expect(captureRef).not.toHaveBeenCalled();
      expect(StyleSheet.flatten(photo.props.style).width * PixelRatio.get()).toBe(800);
      expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: '100%', viewBox: '0 0 4 3' });
      expect(screen.UNSAFE_getAllByType(Rect)).toHaveLength(1);
      fireEvent(photo, 'load');
    });
    await endsWith(result);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(captured.uri);
    expect(releaseCapture).toHaveBeenCalledWith(answer);
  });

  test.each(['', '<svg viewBox="0 0 4 3"></svg>'])(
    'of %j fails, rather than give the bare photo',
    async (svg) => {
      await startDrawing({ ...MASKED, svg })(expect.stringMatching(/end of input|no shapes/));
      expect(captureRef).not.toHaveBeenCalled();
    },
  );

  test.each([[['error']], [['load', 'error']]])('fails if its photo keeps reporting %j', async (events) => {
    const endsWith = startDrawing();
    const nativeEvent = { error: 'Unknown image format' };
    for (let tries = 0; tries < 3; tries++) {
      await sit((photo) => events.forEach((event) => fireEvent(photo, event, { nativeEvent })));
    }
    await endsWith('Unknown image format');
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  });

  test('is shown and captured again if the app left the screen meanwhile', async () => {
    const endsWith = startDrawing();
    jest.mocked(captureRef).mockResolvedValueOnce('file:///blank.png');
    await sit((photo) => {
      fireEvent(photo, 'load');
      jest.mocked(AppState.addEventListener).mock.lastCall![1]('background');
    });
    await sit((photo) => fireEvent(photo, 'load'));
    await endsWith(result);
    expect(jest.mocked(ImageManipulator.manipulate).mock.calls).toEqual([[captured.uri]]);
  });

  test('whose capture a full disk cut off on Android fails', async () => {
    const endsWith = startDrawing();
    captured.write(WHOLE_PNG.slice(0, -1));
    await sit((photo) => fireEvent(photo, 'load'));
    await endsWith(ON_ANDROID ? expect.stringContaining('No space left') : result);
  });
});
