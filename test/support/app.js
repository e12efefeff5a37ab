// What a user does to the real App, and what they see.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Dimensions, Platform } from 'react-native';
import { App } from '../../App';
import { createPhone, storeOn } from './phone';

/** Lets the disk, the download and the list's layout finish. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function launch(phone) {
  Dimensions.set({
    window: { ...Dimensions.get('window'), fontScale: phone.fontScale },
  });
  render(<App store={storeOn(phone)} />);
  await settle();
  return phone;
}

export function restart(phone) {
  screen.unmount();
  return launch(phone);
}

export async function tap(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await settle();
}

export async function launchAndDownload(feed, more) {
  const phone = await launch(createPhone(feed, more));
  await tap('results-download-button');
  return phone;
}

export const pin = id => tap(`results-team-${id}-pin`);
export const expand = id => tap(`results-team-${id}-button`);

export async function type(query) {
  fireEvent.changeText(screen.getByTestId('results-search-input'), query);
  await settle();
}

export const refreshControl = () =>
  screen.getByTestId('results-team-list').props.refreshControl;

export async function pull() {
  act(() => {
    refreshControl().props.onRefresh();
  });
  await settle();
}

async function openPicker(testID) {
  if (Platform.OS === 'android') {
    return screen.getByTestId(testID);
  }
  await tap(testID);
  return screen.getByTestId(`${testID}-wheel`);
}

export async function optionsOf(testID) {
  return (await openPicker(testID)).props.items.map(item => item.label);
}

/** Sends the event that each system's own picker does. */
export async function choose(testID, label) {
  const picker = await openPicker(testID);
  const index = picker.props.items.findIndex(item => item.label === label);
  if (Platform.OS === 'android') {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
    await settle();
  } else {
    const newValue = picker.props.items[index].value;
    fireEvent(picker, 'change', { nativeEvent: { newValue, newIndex: index } });
    await tap('sheet-done-button');
  }
}

export const row = id => screen.getByTestId(`results-team-${id}-row`);
export const pinnedRow = id => screen.getByTestId(`results-pinned-${id}-row`);

const placeInList = node => node.props.index ?? placeInList(node.parent);

/** The rows from top to bottom: "A" in the main list, "pinned A" above it. */
export function listed() {
  return screen
    .queryAllByTestId(/-row$/)
    .sort((a, b) => placeInList(a) - placeInList(b))
    .map(node => /^results-(team|pinned)-(.*)-row$/s.exec(node.props.testID))
    .map(([, copy, id]) => (copy === 'pinned' ? `pinned ${id}` : id));
}
