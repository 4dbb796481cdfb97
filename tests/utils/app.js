import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { createSampleImageUri } from '../../dev/sampleData/images';
import { App } from '../../src/App';
import { createSeededServices } from './services';

// Together longer than the double tap interval, so that each helper call is a separate tap.
const SETTLE_STEP_MS = 400;
const SETTLE_STEP_COUNT = 3;

function FakeCameraView({ ref, facing, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: createSampleImageUri(facing === 'front' ? 0 : 1) }),
  }));
  useEffect(() => {
    onCameraReady();
  }, [onCameraReady]);
  return <View testID="camera" />;
}

const nativeViews = {
  CameraView: FakeCameraView,
  Pager: PagerView,
  TimePicker: (props) => <View testID="time-picker" {...props} />,
};

function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each step lets an effect start the next asynchronous action, such as a load after a mount. */
async function flushUpdates() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTimers(SETTLE_STEP_MS);
}

export async function renderApp(services) {
  jest.useFakeTimers();
  render(<App services={services} nativeViews={nativeViews} />);
  await flushUpdates();
  return services;
}

/** Starts an onboarded app that holds `data`, and returns its fake services. */
export async function launchApp(data) {
  return renderApp(await createSeededServices(data));
}

export function relaunchApp(services) {
  screen.unmount();
  return renderApp(services);
}

export async function sendEvent(element, eventName, ...args) {
  fireEvent(element, eventName, ...args);
  await flushUpdates();
}

export function pressControl(role, name) {
  return sendEvent(screen.getByRole(role, { name }), 'press');
}

/** Presses each named button in turn. */
export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function doublePressButton(name, intervalMs = 0) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  if (intervalMs > 0) await advanceTimers(intervalMs);
  await sendEvent(button, 'press');
}

export function openTab(name) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

export function fillField(label, text) {
  return sendEvent(screen.getByLabelText(label), 'changeText', text);
}

export function setSliderValue(label, value) {
  return sendEvent(screen.getByLabelText(label).findByType(Slider), 'valueChange', value);
}

export function setSwitchValue(label, value) {
  return sendEvent(screen.getByLabelText(label), 'valueChange', value);
}

export function enterPasscode(passcode) {
  return pressButtons(...passcode);
}

/** Runs `emitEvent`, which triggers a listener of a fake, and waits for the app to react. */
export async function emitSystemEvent(emitEvent) {
  act(() => {
    emitEvent();
  });
  await flushUpdates();
}

export function pressAndroidBack() {
  return emitSystemEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export async function advanceTime({ clock }, durationMs) {
  clock.advance(durationMs);
  await advanceTimers(durationMs);
  await flushUpdates();
}

export async function suspendAndResume({ appState, clock }, durationMs = 0) {
  await emitSystemEvent(() => appState.setState('background'));
  clock.advance(durationMs);
  await emitSystemEvent(() => appState.setState('active'));
}

/** `sliderValues` maps slider labels to values. */
export async function saveCheckIn(sliderValues, emotions = []) {
  await pressButton(/^(Check in|Edit check-in)$/);
  for (const [label, value] of Object.entries(sliderValues)) await setSliderValue(label, value);
  for (const emotion of emotions) await pressControl('checkbox', emotion);
  await pressButton('Save check-in');
}
