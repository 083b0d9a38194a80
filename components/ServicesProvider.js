import { useEffect, useState } from 'react';

import { ServicesContext, useAdapters } from '../hooks/contexts';
import { openServices } from '../services/openServices';
import FailureView from './FailureView';
import LoadingState from './LoadingState';

/** Opens the database, then shows `children`, or the reason that it did not open. */
const ServicesProvider = ({ children }) => {
  const adapters = useAdapters();
  const [{ services, error }, setOutcome] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    openServices(adapters).then(
      (openedServices) => setOutcome({ services: openedServices }),
      (openError) => setOutcome({ error: openError }),
    );
  }, [adapters, retryCount]);

  function handleRetry() {
    setOutcome({});
    setRetryCount(retryCount + 1);
  }

  if (error) return <FailureView title="Your data could not be opened" error={error} onRetry={handleRetry} />;
  if (!services) return <LoadingState message="Opening your data…" />;
  return <ServicesContext value={services}>{children}</ServicesContext>;
};

export default ServicesProvider;
