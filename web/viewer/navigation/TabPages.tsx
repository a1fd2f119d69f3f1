import {lazy, type ReactNode} from 'react';

import {InboxPage} from '../pages/inbox/InboxPage';
import {PromptsSkeleton} from '../pages/prompts/PromptsSkeleton';
import {StudioSkeleton} from '../pages/studio/StudioSkeleton';
import type {ViewerTabName} from '../routes';
import {TabPanel} from './TabPanel';

const PromptsPage = lazy(async () => ({
  default: (await import('../pages/prompts/PromptsPage')).PromptsPage,
}));
const StudioPage = lazy(async () => ({
  default: (await import('../pages/studio/StudioPage')).StudioPage,
}));

interface TabPagesProps {
  selectedName: ViewerTabName;
}

export function TabPages({selectedName}: TabPagesProps): ReactNode {
  return (
    <>
      <TabPanel isSelected={selectedName === 'Inbox'}>
        <InboxPage />
      </TabPanel>
      <TabPanel
        isSelected={selectedName === 'Prompts'}
        skeleton={<PromptsSkeleton />}>
        <PromptsPage />
      </TabPanel>
      <TabPanel
        isSelected={selectedName === 'Studio'}
        skeleton={<StudioSkeleton />}>
        <StudioPage />
      </TabPanel>
    </>
  );
}
