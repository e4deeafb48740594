import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { useFrameOutput, type Frame } from 'react-native-vision-camera';
import { useFaceDetector } from 'react-native-vision-camera-face-detector';

import type { CameraHandle } from '../cameraTypes';
import { CameraView } from './CameraView';

const mockDetector = { detectFaces: jest.fn() };

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../dev/testing/fakeFileSystem'));
jest.mock('react-native-vision-camera-face-detector', () => ({
  useFaceDetector: jest.fn(() => mockDetector),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: (props: object) =>
    require('react').createElement('Camera', { testID: 'camera', ...props }),
  CommonResolutions: {},
  useFrameOutput: jest.fn(),
  usePhotoOutput: () => ({ capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }) }),
}));

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable(initialValue: number) {
    let value = initialValue;
    return { getBlocking: () => value, setBlocking: (newValue: number) => (value = newValue) };
  },
  scheduleOnRN: (callback: (value: unknown) => void, value: unknown) => callback(value),
}));

beforeEach(() => {
  jest.useFakeTimers();
  mockDetector.detectFaces.mockReturnValue([]);
});

function renderCamera(isActive = true) {
  const props = { ref: createRef<CameraHandle>(), onReading: jest.fn(), onError: jest.fn() };
  render(<CameraView {...props} isActive={isActive} />);
  return props;
}

function deliverFrame() {
  const plane = {
    width: 1,
    height: 1,
    bytesPerRow: 1,
    getPixelBuffer: () => Uint8Array.of(255).buffer,
  };
  const frame = { getPlanes: () => [plane], dispose: jest.fn() };
  jest.mocked(useFrameOutput).mock.lastCall?.[0].onFrame?.(frame as unknown as Frame);
  return frame;
}

test('a frame becomes a reading', () => {
  const { onReading } = renderCamera();
  deliverFrame();
  expect(onReading).toHaveBeenCalledWith({ faceCount: 0, largestFace: null, sceneBrightness: 1 });
});

test('a second of frames gives five readings', () => {
  const { onReading } = renderCamera();
  for (let frameIndex = 0; frameIndex < 25; frameIndex += 1) {
    deliverFrame();
    jest.advanceTimersByTime(40);
  }
  expect(onReading).toHaveBeenCalledTimes(5);
});

test('processed and skipped frames are both disposed', () => {
  renderCamera();
  const frames = [deliverFrame(), deliverFrame()];
  expect(frames.map((frame) => frame.dispose.mock.calls.length)).toEqual([1, 1]);
});

test('a detector failure is reported, and its frame is disposed', () => {
  const { onError } = renderCamera();
  mockDetector.detectFaces.mockImplementationOnce(() => {
    throw new Error('Detection failed');
  });
  expect(deliverFrame().dispose).toHaveBeenCalled();
  expect(onError.mock.lastCall[0].message).toContain('Detection failed');
});

test('the frame callback is compiled as a worklet', () => {
  renderCamera();
  expect(jest.mocked(useFrameOutput).mock.lastCall?.[0].onFrame).toHaveProperty('__workletHash');
});

test('a re-render keeps the detector options, and with them the detector', () => {
  const props = renderCamera();
  const options = jest.mocked(useFaceDetector).mock.lastCall?.[0];
  screen.rerender(<CameraView {...props} isActive={false} />);
  expect(jest.mocked(useFaceDetector).mock.lastCall?.[0]).toBe(options);
});

test('the front camera is mirrored and follows the portrait interface', () => {
  renderCamera();
  expect(screen.getByTestId('camera').props).toMatchObject({
    device: 'front',
    mirrorMode: 'auto',
    orientationSource: 'interface',
  });
});

test('an inactive view stops the camera', () => {
  renderCamera(false);
  expect(screen.getByTestId('camera')).toHaveProp('isActive', false);
});

test('a capture resolves to a file URI', async () => {
  const { ref } = renderCamera();
  expect(await ref.current?.capturePhoto()).toBe('file:///tmp/photo.jpg');
});
