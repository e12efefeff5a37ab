import React from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { useStrings } from '../../hooks/useStrings';
import { Banner } from './Banner';

export const UnsavedBanner: React.FC = () => {
  const { errors } = useStrings();
  const hasUnsaved = useAppSelector(
    state => Object.keys(state.disk.unsaved).length > 0,
  );
  return hasUnsaved && <Banner tone="error" message={errors.choiceNotSaved} />;
};
