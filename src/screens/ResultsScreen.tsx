import React from 'react';
import { Page } from '../components/common/Page';
import { ResultsBrowser } from '../components/results/ResultsBrowser';
import { Welcome } from '../components/results/Welcome';
import { useAppSelector } from '../hooks/useStore';
import { selectScope } from '../store/selectors';

export const ResultsScreen: React.FC = () => {
  const scope = useAppSelector(selectScope);

  return (
    <Page testID="results-screen">
      {scope ? <ResultsBrowser scope={scope} /> : <Welcome />}
    </Page>
  );
};
