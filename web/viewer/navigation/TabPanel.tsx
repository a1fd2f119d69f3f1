import {Activity, type ReactNode, Suspense, useState} from 'react';

import {ErrorBoundary} from 'react-error-boundary';

import {PageLoadError} from './PageLoadError';

interface TabPanelProps {
  isSelected: boolean;
  /** Shown while the script of a lazy page loads. */
  skeleton?: ReactNode;
  children: ReactNode;
}

/** Mounts a page when it is first selected, and keeps its state while another one is. */
export function TabPanel({
  isSelected,
  skeleton,
  children,
}: TabPanelProps): ReactNode {
  const [isMounted, setIsMounted] = useState(isSelected);

  if (isSelected && !isMounted) {
    setIsMounted(true);
  }

  return (
    <Activity mode={isSelected ? 'visible' : 'hidden'}>
      <ErrorBoundary FallbackComponent={PageLoadError}>
        <Suspense fallback={skeleton}>{isMounted && children}</Suspense>
      </ErrorBoundary>
    </Activity>
  );
}
