import React, { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';

/** Draws nothing: it tells a screen reader how each download ended. */
export const DownloadAnnouncer: React.FC = () => {
  const strings = useStrings();
  const { running, outcome } = useAppSelector(state => state.download);
  const message = useFailureNotice()?.message ?? strings.download.succeeded;
  const wasRunning = useRef(running);

  useEffect(() => {
    if (wasRunning.current && !running && outcome) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    wasRunning.current = running;
  }, [running, outcome, message]);

  return null;
};
