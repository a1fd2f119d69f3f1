import type {ReactNode} from 'react';
import {Linking} from 'react-native';

import {useTranslation} from 'react-i18next';

import type {IconName} from '@sotto/components/common/Icon';
import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useToast} from '@sotto/lib/toasts/context';

interface LinkRowProps {
  icon: IconName;
  label: string;
  /** Undefined until the server has provided it. */
  url: string | undefined;
}

/** A row that opens `url` in another app. */
export function LinkRow({icon, label, url}: LinkRowProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();

  function showOpenError(): void {
    showToast(t('about.openFailed', {url}), 'error');
  }

  return (
    <ActionRow
      icon={icon}
      label={label}
      trailingIcon="open-in-new"
      onPress={() => url && Linking.openURL(url).catch(showOpenError)}
      isDisabled={url === undefined}
      isLoading={url === undefined && isOnline}
    />
  );
}
