import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {FormTextField} from '@sotto/components/common/FormTextField';
import {Icon} from '@sotto/components/common/Icon';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {Screen} from '@sotto/components/common/Screen';
import {Text} from '@sotto/components/common/Text';
import {normalizeHandle} from '@sotto/lib/handles';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useAccount} from '@sotto/lib/queries/account';
import {fonts} from '@sotto/lib/themes';

import {LinkPreview} from './LinkPreview';
import {useHandleStatus} from './useHandleStatus';

interface HandleFormProps {
  header: ReactNode;
  /** Receives the normalized handle. */
  onSubmit: (handle: string) => void;
  isSubmitting: boolean;
  /** The introduction above the field. */
  children: ReactNode;
}

/** The screen that claims or changes a handle. */
export function HandleForm({
  header,
  onSubmit,
  isSubmitting,
  children,
}: HandleFormProps): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const account = useAccount();
  const {control} = useForm({defaultValues: {handle: account.handle ?? ''}});
  const handle = normalizeHandle(useWatch({control, name: 'handle'}));
  const status = useHandleStatus(handle);
  const isAvailable = status.kind === 'available';
  const canSubmit = isOnline && (isAvailable || status.kind === 'checking');

  function submitHandle(): void {
    if (canSubmit) {
      onSubmit(handle);
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <OfflineHint />
          <Button
            label={t('common.save')}
            onPress={submitHandle}
            isDisabled={!canSubmit}
            isLoading={isSubmitting}
          />
        </>
      }>
      {children}
      <FormTextField
        control={control}
        name="handle"
        label={t('handle.label')}
        isLabelHidden
        placeholder={t('handle.placeholder')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitHandle}
        errorMessage={status.kind === 'error' ? status.text : undefined}
        prefix={<Text color="textMuted">@</Text>}
        suffix={
          isAvailable && (
            <Icon name="check-circle" size={22} color="accentText" />
          )
        }
        style={styles.input}
      />
      {status.kind !== 'error' && (
        <Text
          aria-live="polite"
          variant="captionStrong"
          color={isAvailable ? 'accentText' : 'textMuted'}
          style={styles.status}>
          {status.text}
        </Text>
      )}
      <LinkPreview handle={handle || t('handle.placeholder')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {fontFamily: fonts.semiBold, fontSize: 18},
  status: {marginTop: -4},
});
