import {type ReactNode, useEffect, useState} from 'react';

import {useNavigation} from '@react-navigation/native';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {CharacterCounter} from '@sotto/components/common/CharacterCounter';
import {FormTextField} from '@sotto/components/common/FormTextField';
import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {Text} from '@sotto/components/common/Text';
import {DiscardChangesSheet} from '@sotto/components/sheets/DiscardChangesSheet';
import {findLengthError} from '@sotto/lib/forms/length';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useAccount, useUpdateAccount} from '@sotto/lib/queries/account';
import {usePersonalLink} from '@sotto/lib/sharing/usePersonalLink';
import {MAX_HEADLINE_LENGTH} from '@sotto/lib/text';
import {useToast} from '@sotto/lib/toasts/context';

import {HeadlineCard} from './HeadlineCard';

export function HeadlinePage(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const {sendPageHeadline} = useAccount();
  const {handle} = usePersonalLink();
  const updateAccount = useUpdateAccount();
  const [initialHeadline] = useState(sendPageHeadline ?? '');
  const {control} = useForm({defaultValues: {headline: initialHeadline}});
  const headline = useWatch({control, name: 'headline'}).trim();
  const lengthError = findLengthError(headline, MAX_HEADLINE_LENGTH);
  const isSaved = updateAccount.isSuccess;

  // Leaving in `onSuccess` would come before the render that disables the discard sheet.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveHeadline(): void {
    updateAccount.mutate(
      {sendPageHeadline: headline || null},
      {onSuccess: () => showToast(t('headline.saved'))},
    );
  }

  return (
    <Screen
      header={<StackHeader title={t('headline.title')} />}
      footer={
        <>
          <OfflineHint />
          <Button
            label={t('common.save')}
            onPress={saveHeadline}
            isDisabled={!isOnline || lengthError !== undefined}
            isLoading={updateAccount.isPending}
          />
        </>
      }>
      <Text color="textMuted">{t('headline.description')}</Text>
      <FormTextField
        control={control}
        name="headline"
        label={t('headline.label')}
        placeholder={t('headline.placeholder')}
        hint={t('headline.hint')}
        errorMessage={lengthError}
        counter={
          <CharacterCounter text={headline} maxLength={MAX_HEADLINE_LENGTH} />
        }
        readOnly={updateAccount.isPending}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoFocus
      />
      <HeadlineCard
        handle={handle}
        headline={headline || t('share.defaultHeadline')}
      />
      <DiscardChangesSheet
        hasUnsavedChanges={!isSaved && headline !== initialHeadline}
      />
    </Screen>
  );
}
