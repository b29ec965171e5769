import { Socket } from 'node:net';
import { screen } from '@testing-library/react-native';
import { nodeImageDecoder } from '../../dev/inference/nodeImageDecoder';
import { NodeModelRuntime } from '../../dev/inference/NodeModelRuntime';
import { createTestServices } from './launchStores';
import { pressButton, renderApp } from './renderApp';

const INFERENCE_TIMEOUT_MS = 120_000;

/** Takes the photo in the whole app with real inference, while every connection fails. */
export async function photographOffline(photoPath, speciesDirectory) {
  const attemptConnection = jest.fn(() => {
    throw new Error('The network is off');
  });
  jest.spyOn(globalThis, 'fetch').mockImplementation(attemptConnection);
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(attemptConnection);
  const services = {
    ...createTestServices(),
    imageDecoder: nodeImageDecoder,
    models: new NodeModelRuntime(speciesDirectory),
  };
  services.network.setOnline(false);
  services.CameraView.hardware.photoPath = photoPath;

  try {
    const { stores } = await renderApp({ services, route: 'Identifier' });
    await pressButton('Take photo');
    await screen.findByText(
      'Closest matches',
      {},
      { timeout: INFERENCE_TIMEOUT_MS },
    );
    return {
      assessment: stores.identifier.state.assessment,
      attemptConnection,
    };
  } finally {
    globalThis.fetch.mockRestore();
    Socket.prototype.connect.mockRestore();
  }
}
