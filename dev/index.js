// The entry point of debug builds. Release builds load ../index.js.
import React from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { FEED_URL } from '../src/config/feed';
import { createDevStore } from './createDevStore';
import { SCENARIOS } from './fakeFeedClient';

const { store, playScenario, downloadFrom } = createDevStore();

for (const scenario of SCENARIOS) {
  DevSettings.addMenuItem(`Feed: ${scenario}`, () => playScenario(scenario));
}
DevSettings.addMenuItem('Feed: the real URL', () => downloadFrom(FEED_URL));

AppRegistry.registerComponent(name, () => () => <App store={store} />);
