import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';

import {Button} from '@sotto/components/common/Button';
import {EmptyState} from '@sotto/components/common/EmptyState';
import type {MessageFilter} from '@sotto/lib/queries/messageCache';
import {useCopyText} from '@sotto/lib/sharing/useCopyText';

import {TAB_PATHS} from '../../routes';

interface EmptyInboxProps {
  filter: MessageFilter;
  link: string | undefined;
}

export function EmptyInbox({filter, link}: EmptyInboxProps): ReactNode {
  const {t} = useTranslation();
  const [, navigate] = useLocation();
  const copyText = useCopyText(t('share.copied'));
  const variant = filter === 'all' ? 'empty' : 'allAnswered';

  return (
    <EmptyState
      icon={filter === 'all' ? undefined : 'check-bold'}
      title={t(`inbox.${variant}.title`)}
      description={t(`inbox.${variant}.description`)}>
      {link !== undefined && (
        <Button
          label={t('viewer.copyLink')}
          icon="content-copy"
          onPress={() => copyText(link)}
        />
      )}
      <Button
        label={t('inbox.empty.getPrompts')}
        icon="dice-5"
        variant="secondary"
        onPress={() => navigate(TAB_PATHS.Prompts)}
      />
    </EmptyState>
  );
}
