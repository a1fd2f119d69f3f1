import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {Screen} from '@sotto/components/common/Screen';
import {TabHeader} from '@sotto/components/common/TabHeader';
import {Roulette} from '@sotto/components/prompts/Roulette';
import type {TabPageProps} from '@sotto/navigation/routes';

import {SetHeadlineButton} from './SetHeadlineButton';

export function PromptsPage({navigation}: TabPageProps<'Prompts'>): ReactNode {
  const {t} = useTranslation();

  return (
    <Screen
      header={<TabHeader title={t('prompts.title')} />}
      offlineDetail={t('prompts.offlineDetail')}
      isScrollable={false}>
      <Roulette
        onMakeSticker={text => navigation.navigate('Studio', {prompt: text})}
        renderCardAction={text => <SetHeadlineButton text={text} />}
      />
    </Screen>
  );
}
