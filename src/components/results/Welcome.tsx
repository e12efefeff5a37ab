import React from 'react';
import { displayName } from '../../../app.json';
import { useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { selectFailure } from '../../store/selectors';
import { Caption } from '../common/Caption';
import { DownloadBanner } from '../common/DownloadBanner';
import { DownloadButton } from '../common/DownloadButton';
import { Poster } from '../common/Poster';

export const Welcome: React.FC = () => {
  const { welcome, tryAgain } = useStrings();
  const failure = useAppSelector(selectFailure);

  return (
    <Poster title={displayName} text={welcome.explanation}>
      <DownloadBanner testID="results-error-banner" />
      <DownloadButton
        label={failure ? tryAgain : welcome.download}
        testID="results-download-button"
      />
      <Caption isCentred>{welcome.promise}</Caption>
    </Poster>
  );
};
