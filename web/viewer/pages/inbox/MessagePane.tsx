import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {BackHeader} from '@sotto/components/common/BackHeader';
import {Button} from '@sotto/components/common/Button';
import {MessagePlaceholder} from '@sotto/components/messages/MessagePlaceholder';
import {hasStatus} from '@sotto/lib/api/ApiError';
import {useMessageQuery} from '@sotto/lib/queries/messages';
import {sizes, spacing} from '@sotto/lib/themes';

import {useViewerLayout} from '../../useViewerLayout';
import {PageColumn} from '../PageColumn';
import {ReadOnlyConversation} from './ReadOnlyConversation';

const MAX_PANE_WIDTH = 522;

interface MessagePaneProps {
  messageId: string;
  onBack: () => void;
}

export function MessagePane({messageId, onBack}: MessagePaneProps): ReactNode {
  const {t} = useTranslation();
  const {hasTwoPanes} = useViewerLayout();
  const {data: message, error, refetch} = useMessageQuery(messageId);

  return (
    <PageColumn maxWidth={MAX_PANE_WIDTH}>
      {!hasTwoPanes && (
        <BackHeader title={t('message.title')} onBack={onBack} />
      )}
      <ScrollView
        contentContainerStyle={[
          styles.content,
          hasTwoPanes && styles.headerlessContent,
        ]}>
        {message && !hasStatus(error, 404) ? (
          <ReadOnlyConversation message={message} />
        ) : (
          <MessagePlaceholder error={error} onRetry={refetch}>
            {!hasTwoPanes && (
              <Button
                label={t('message.notFound.openInbox')}
                icon="inbox"
                onPress={onBack}
              />
            )}
          </MessagePlaceholder>
        )}
      </ScrollView>
    </PageColumn>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  headerlessContent: {paddingTop: sizes.header + spacing.xs},
});
