import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {TabHeader} from '@sotto/components/common/TabHeader';
import {RouletteSkeleton} from '@sotto/components/prompts/RouletteSkeleton';

import {FullHeightPage} from '../FullHeightPage';

export function PromptsSkeleton(): ReactNode {
  const {t} = useTranslation();

  return (
    <FullHeightPage>
      <TabHeader title={t('prompts.title')} />
      <RouletteSkeleton />
    </FullHeightPage>
  );
}
