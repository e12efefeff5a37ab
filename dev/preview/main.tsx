import React from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createDevStore } from '../createDevStore';
import { SCENARIOS } from '../fakeFeedClient';

const { store, playScenario, downloadFrom } = createDevStore({
  // react-native-web's Alert does nothing.
  // eslint-disable-next-line no-alert
  confirm: async ({ title, message }) => confirm(`${title}\n\n${message}`),
});

const parameters = new URLSearchParams(location.search);
const feedUrl = parameters.get('feed');
const scenario = SCENARIOS.find(name => name === parameters.get('scenario'));

if (feedUrl) {
  downloadFrom(feedUrl);
} else if (scenario) {
  playScenario(scenario);
} else if (parameters.has('scenario')) {
  console.warn(`Unknown scenario. Try one of: ${SCENARIOS.join(', ')}`);
}

createRoot(document.getElementById('phone')!).render(<App store={store} />);
