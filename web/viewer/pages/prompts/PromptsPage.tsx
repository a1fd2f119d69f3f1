import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';

import {TabHeader} from '@sotto/components/common/TabHeader';
import {Roulette} from '@sotto/components/prompts/Roulette';

import {buildStudioUrl} from '../../routes';
import {FullHeightPage} from '../FullHeightPage';

export function PromptsPage(): ReactNode {
  const {t} = useTranslation();
  const [, navigate] = useLocation();

  return (
    <FullHeightPage>
      <TabHeader title={t('prompts.title')} />
      <Roulette onMakeSticker={prompt => navigate(buildStudioUrl({prompt}))} />
    </FullHeightPage>
  );
}
