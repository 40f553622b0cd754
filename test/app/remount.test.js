import './support/nativeModules';
import { screen, waitFor } from '@testing-library/react-native';
import { useAudioEngine } from '../../src/hooks/listen/useAudioEngine';
import { AppNavigation } from '../../src/navigation/AppNavigation';
import { renderApp } from './support/renderApp';

jest.mock('../../src/navigation/AppNavigation', () => ({ AppNavigation: jest.fn() }));

async function getAudioEngineOfNewMount() {
  let audioEngine;
  AppNavigation.mockImplementation(function AudioEngineProbe() {
    audioEngine = useAudioEngine();
  });
  renderApp('https://rehal.example');
  await waitFor(() => expect(audioEngine).toBeDefined());
  screen.unmount();
  return audioEngine;
}

test('keeps the audio engine when a new Android activity mounts the app again', async () => {
  const firstEngine = await getAudioEngineOfNewMount();
  expect(await getAudioEngineOfNewMount()).toBe(firstEngine);
});
