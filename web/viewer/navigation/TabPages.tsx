import {lazy, type ReactNode} from 'react';

import {ErrorState} from '@sotto/components/common/ErrorState';

import {InboxPage} from '../pages/inbox/InboxPage';
import type {ViewerTabName} from '../routes';
import type {ViewerProfile} from '../session/queries';
import {PageSkeleton} from './PageSkeleton';
import {TabPanel} from './TabPanel';

const PromptsPage = lazy(async () => ({
  default: (await import('../pages/prompts/PromptsPage')).PromptsPage,
}));
const StudioPage = lazy(async () => ({
  default: (await import('../pages/studio/StudioPage')).StudioPage,
}));

interface TabPagesProps {
  selectedName: ViewerTabName;
  profile: ViewerProfile | undefined;
  profileError: Error | null;
  onRetry: () => void;
}

export function TabPages({
  selectedName,
  profile,
  profileError,
  onRetry,
}: TabPagesProps): ReactNode {
  if (profile === undefined) {
    return profileError ? (
      <ErrorState error={profileError} onRetry={onRetry} />
    ) : (
      <PageSkeleton />
    );
  }
  return (
    <>
      <TabPanel isSelected={selectedName === 'Inbox'}>
        <InboxPage profile={profile} />
      </TabPanel>
      <TabPanel isSelected={selectedName === 'Prompts'}>
        <PromptsPage />
      </TabPanel>
      <TabPanel isSelected={selectedName === 'Studio'}>
        <StudioPage profile={profile} />
      </TabPanel>
    </>
  );
}
