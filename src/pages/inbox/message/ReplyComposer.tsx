import {type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {CharacterCounter} from '@sotto/components/common/CharacterCounter';
import {ErrorText} from '@sotto/components/common/ErrorText';
import {Hint} from '@sotto/components/common/Hint';
import {Icon} from '@sotto/components/common/Icon';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {Spinner} from '@sotto/components/common/Spinner';
import {TextInput} from '@sotto/components/common/TextInput';
import {Touchable} from '@sotto/components/common/Touchable';
import {getErrorMessage} from '@sotto/lib/api/ApiError';
import type {Message} from '@sotto/lib/api/types';
import {findLengthError} from '@sotto/lib/forms/length';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useSaveReply} from '@sotto/lib/queries/replies';
import {useServices} from '@sotto/lib/services/context';
import {loadReplyDraft, saveReplyDraft} from '@sotto/lib/storage/replyDrafts';
import {countCharacters, MAX_MESSAGE_LENGTH} from '@sotto/lib/text';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';
import {useToast} from '@sotto/lib/toasts/context';

/** Above this length the counter moves over the Send button, which widens the input. */
const LONG_REPLY_LENGTH = 60;

interface ReplyComposerProps {
  message: Message;
  onSaved: () => void;
}

export function ReplyComposer({
  message,
  onSaved,
}: ReplyComposerProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const showToast = useToast();
  const {accountStore} = useServices();
  const isOnline = useIsOnline();
  const [isFocused, setIsFocused] = useState(false);
  const saveReply = useSaveReply(message, {
    onSaved() {
      showToast(t(message.reply ? 'reply.updated' : 'reply.sent'));
      onSaved();
    },
    onFailed() {
      // While the page is focused, the composer shows the error.
      if (!navigation.isFocused()) {
        showToast(t('reply.failed'), 'error');
      }
    },
  });
  const [initialText] = useState(
    () => loadReplyDraft(accountStore, message.id) ?? message.reply?.text ?? '',
  );
  const {control, handleSubmit} = useForm({defaultValues: {text: initialText}});
  const {field} = useController({control, name: 'text'});
  const submitForm = handleSubmit(({text}) => saveReply.mutate(text));

  const length = countCharacters(field.value);
  const lengthError = findLengthError(field.value, MAX_MESSAGE_LENGTH);
  const canSend =
    isOnline && length > 0 && !lengthError && !saveReply.isPending;

  function changeText(text: string): void {
    field.onChange(text);
    saveReplyDraft(accountStore, message.id, text);
  }

  function renderStatus(): ReactNode {
    if (lengthError) {
      return <ErrorText message={lengthError} />;
    }
    if (!isOnline) {
      return <OfflineHint text={t('reply.offlineHint')} />;
    }
    if (saveReply.error) {
      return <ErrorText message={getErrorMessage(saveReply.error)} />;
    }
    return (
      !message.reply && (
        <Hint icon="lock-outline" text={t('reply.privacyHint')} />
      )
    );
  }

  return (
    <View style={styles.composer}>
      {renderStatus()}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          lengthError !== undefined && styles.invalidFrame,
        ]}>
        <TextInput
          label={t('reply.label')}
          placeholder={t('reply.placeholder')}
          value={field.value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={message.reply !== null}
          readOnly={saveReply.isPending}
          multiline
          style={styles.input}
        />
        <View
          style={[
            styles.controls,
            length > LONG_REPLY_LENGTH && styles.stackedControls,
          ]}>
          <CharacterCounter text={field.value} maxLength={MAX_MESSAGE_LENGTH} />
          <Touchable
            label={t('reply.send')}
            onPress={() => submitForm()}
            disabled={!canSend}
            aria-busy={saveReply.isPending}
            style={styles.sendButton}>
            {saveReply.isPending ? (
              <Spinner color="onAccent" />
            ) : (
              <Icon name="arrow-up" color="onAccent" />
            )}
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: {gap: spacing.md},
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: 20,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  focusedFrame: {borderColor: colors.accentText},
  invalidFrame: {borderColor: colors.danger},
  input: {maxHeight: 140, paddingTop: spacing.md, paddingBottom: spacing.md},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.md,
  },
  stackedControls: {
    flexDirection: 'column',
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
  sendButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
