import type {ReactNode} from 'react';

import type {IconName} from '@sotto/components/common/Icon';
import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useOpenUrl} from '@sotto/lib/useOpenUrl';

interface LinkRowProps {
  icon: IconName;
  label: string;
  /** Undefined until the server has provided it. */
  url: string | undefined;
}

/** A row that opens `url` in another app. */
export function LinkRow({icon, label, url}: LinkRowProps): ReactNode {
  const openUrl = useOpenUrl();
  const isOnline = useIsOnline();

  return (
    <ActionRow
      icon={icon}
      label={label}
      trailingIcon="open-in-new"
      onPress={() => url && openUrl(url)}
      isDisabled={url === undefined}
      isLoading={url === undefined && isOnline}
    />
  );
}
