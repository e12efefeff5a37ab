import React from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { selectIsDownloading } from '../../store/selectors';
import { download } from '../../store/thunks/download';
import { MainButton } from './MainButton';

interface DownloadButtonProps {
  label: string;
  testID: string;
}

export const DownloadButton: React.FC<DownloadButtonProps> = ({
  label,
  testID,
}) => {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const isDownloading = useAppSelector(selectIsDownloading);

  return (
    <MainButton
      label={isDownloading ? strings.download.running : label}
      isBusy={isDownloading}
      onPress={() => dispatch(download('button'))}
      testID={testID}
    />
  );
};
