import React from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { realServices } from './src/services';
import { createStore } from './src/store/createStore';

const store = createStore(realServices);

AppRegistry.registerComponent(name, () => () => <App store={store} />);
