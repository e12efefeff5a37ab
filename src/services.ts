import { Alert } from 'react-native';
import { getLocales } from 'react-native-localize';
import { FEED_URL } from './config/feed';
import { createAxiosFeedClient } from './lib/axiosFeedClient';
import type { FeedClient } from './lib/feedClient';
import { openDeviceStorage } from './offline/deviceStorage';
import type { KeyValueStorage } from './offline/keyValueStorage';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** All that the app needs from outside. Only thunks get to use these. */
export interface Services {
  feedClient: FeedClient;
  storage: KeyValueStorage;
  now(): Date;
  /** A language tag, such as "cs-CZ". */
  deviceLanguage(): string;
  /** Asks before something is destroyed. */
  confirm(question: Question): Promise<boolean>;
}

function confirmByAlert(question: Question): Promise<boolean> {
  return new Promise(resolve => {
    const decline = () => resolve(false);
    const accept = () => resolve(true);
    Alert.alert(
      question.title,
      question.message,
      [
        { text: question.cancelLabel, style: 'cancel', onPress: decline },
        { text: question.confirmLabel, style: 'destructive', onPress: accept },
      ],
      { cancelable: true, onDismiss: decline },
    );
  });
}

export const realServices: Services = {
  feedClient: createAxiosFeedClient(FEED_URL),
  storage: openDeviceStorage('traverz'),
  now: () => new Date(),
  deviceLanguage: () => getLocales()[0].languageTag,
  confirm: confirmByAlert,
};
