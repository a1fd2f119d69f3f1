import type {ReactNode} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {EmptyState} from '@sotto/components/common/EmptyState';
import type {MessageFilter} from '@sotto/lib/queries/messageCache';
import {usePersonalLink} from '@sotto/lib/sharing/usePersonalLink';

interface EmptyInboxProps {
  filter: MessageFilter;
}

export function EmptyInbox({filter}: EmptyInboxProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shareLink} = usePersonalLink();
  const shareButton = (
    <Button
      label={t('inbox.empty.shareLink')}
      icon="share-variant"
      onPress={shareLink}
    />
  );

  if (filter === 'unanswered') {
    return (
      <EmptyState
        icon="check-bold"
        title={t('inbox.allAnswered.title')}
        description={t('inbox.allAnswered.description')}>
        {shareButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title={t('inbox.empty.title')}
      description={t('inbox.empty.description')}>
      {shareButton}
      <Button
        label={t('inbox.empty.getPrompts')}
        icon="dice-5"
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', {screen: 'Prompts'})}
      />
    </EmptyState>
  );
}
