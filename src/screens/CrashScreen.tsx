import React from 'react';
import { DeleteDataButton } from '../components/common/DeleteDataButton';
import { MainButton } from '../components/common/MainButton';
import { Page } from '../components/common/Page';
import { Poster } from '../components/common/Poster';
import { useAppDispatch } from '../hooks/useStore';
import { useStrings } from '../hooks/useStrings';
import { browsingReset } from '../store/browseSlice';

interface CrashScreenProps {
  onRetry: () => void;
}

export const CrashScreen: React.FC<CrashScreenProps> = ({ onRetry }) => {
  const { crash, tryAgain } = useStrings();
  const dispatch = useAppDispatch();

  // An open row or a search may be what failed to draw.
  const retryFromTheTop = () => {
    dispatch(browsingReset());
    onRetry();
  };

  return (
    <Page testID="crash-screen">
      <Poster title={crash.title} text={crash.advice}>
        <MainButton
          label={tryAgain}
          onPress={retryFromTheTop}
          testID="crash-retry-button"
        />
        <DeleteDataButton onDeleted={onRetry} testID="crash-delete-button" />
      </Poster>
    </Page>
  );
};
