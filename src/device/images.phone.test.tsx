import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { draw, DrawingStage } from './DrawingStage';
import { resize } from './resize';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const JPEG = { format: 'jpeg', quality: 0.8 } as const;
const MASKED = {
  svg: '<svg viewBox="0 0 4 3"><rect width="1" height="1"/></svg>',
  width: 800,
  height: 600,
  backgroundUri: 'file:///photo.jpg',
};

function givenPicture(width: number, height: number) {
  const release = jest.fn();
  const saveAsync = jest.fn(async (_options: object) => ({ uri: 'file:///saved', width, height }));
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

async function startDrawing() {
  givenPicture(800, 600);
  jest.mocked(captureRef).mockResolvedValue('/capture.png');
  render(<DrawingStage>{null}</DrawingStage>);
  const outcome = draw(MASKED, JPEG).catch((error: Error) => error.message);
  return { outcome, photo: await waitFor(() => screen.UNSAFE_getByType(Image)) };
}
const stageCleared = () => waitFor(() => expect(screen.UNSAFE_queryAllByType(Image).length).toBe(0));

test('a drawing is captured only once its photo has loaded', async () => {
  const { outcome, photo } = await startDrawing();
  expect(captureRef).not.toHaveBeenCalled();
  fireEvent(photo, 'load');
  await stageCleared();
  expect(await outcome).toEqual({ uri: 'file:///saved', width: 800, height: 600 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///capture.png');
  expect(releaseCapture).toHaveBeenCalledWith('/capture.png');
});

test('a drawing on a damaged photo fails', async () => {
  const { outcome, photo } = await startDrawing();
  fireEvent(photo, 'error', { nativeEvent: { error: 'Unknown image format' } });
  await stageCleared();
  expect(await outcome).toBe('Unknown image format');
  expect(captureRef).not.toHaveBeenCalled();
});
