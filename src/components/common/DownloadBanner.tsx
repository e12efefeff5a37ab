import React from 'react';
import { useFailureNotice } from '../../hooks/useFailureNotice';
import { Banner } from './Banner';

interface DownloadBannerProps {
  testID: string;
}

export const DownloadBanner: React.FC<DownloadBannerProps> = ({ testID }) => {
  const notice = useFailureNotice();
  return notice && <Banner {...notice} testID={testID} />;
};
