import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import { PhoneCameraView } from './PhoneCameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
  usePhotoOutput: jest.fn(),
}));

function renderCamera() {
  const resizedImage = {
    dispose: jest.fn(),
    saveToTemporaryFileAsync: jest.fn(async () => '/cache/photo.jpg'),
  };
  const image = {
    width: 1440,
    height: 1920,
    dispose: jest.fn(),
    resizeAsync: jest.fn(async () => resizedImage),
  };
  const photo = { dispose: jest.fn(), toImageAsync: async () => image };
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
  const ref = createRef();
  const onError = jest.fn();
  const setTorchMode = jest.fn(async () => undefined);
  render(<PhoneCameraView ref={ref} isActive isTorchOn onError={onError} />);
  const { props } = screen.UNSAFE_getByType(Camera);
  props.ref.current = { controller: { setTorchMode } };
  const startSession = () => act(async () => props.onStarted());
  return {
    ref,
    onError,
    setTorchMode,
    startSession,
    photo,
    image,
    resizedImage,
  };
}

describe('PhoneCameraView', () => {
  it('resizes a photo to 1280 pixels with its aspect ratio', async () => {
    const { ref, image, startSession } = renderCamera();
    await startSession();

    await ref.current.capturePhoto();

    expect(image.resizeAsync).toHaveBeenCalledWith(960, 1280);
  });

  it('resolves with the path of the saved photo', async () => {
    const { ref, startSession } = renderCamera();
    await startSession();

    expect(await ref.current.capturePhoto()).toBe('/cache/photo.jpg');
  });

  it('disposes every native image when saving fails', async () => {
    const { ref, photo, image, resizedImage, startSession } = renderCamera();
    resizedImage.saveToTemporaryFileAsync.mockRejectedValue(
      new Error('ENOSPC'),
    );
    await startSession();

    await expect(ref.current.capturePhoto()).rejects.toThrow('ENOSPC');

    for (const resource of [photo, image, resizedImage]) {
      expect(resource.dispose).toHaveBeenCalledTimes(1);
    }
  });

  it('rejects a capture before the session starts', async () => {
    const { ref } = renderCamera();

    await expect(ref.current.capturePhoto()).rejects.toThrow(
      'running camera session',
    );
  });

  it('switches the torch on only after the session starts', async () => {
    const { setTorchMode, startSession } = renderCamera();
    expect(setTorchMode).not.toHaveBeenCalled();

    await startSession();

    expect(setTorchMode).toHaveBeenCalledWith('on');
  });

  it('does not report a torch failure as a session error', async () => {
    const { onError, setTorchMode, startSession } = renderCamera();
    setTorchMode.mockRejectedValue(new Error('No flash unit'));

    await startSession();

    expect(setTorchMode).toHaveBeenCalled();
    expect(onError).not.toHaveBeenCalled();
  });
});
