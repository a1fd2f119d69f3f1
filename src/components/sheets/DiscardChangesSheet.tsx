import {type ReactNode, useState} from 'react';

import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  hasUnsavedChanges: boolean;
}

/** Opens when the user leaves the page while `hasUnsavedChanges`. */
export function DiscardChangesSheet({
  hasUnsavedChanges,
}: DiscardChangesSheetProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setPendingAction(data.action),
  );

  return (
    <ConfirmationSheet
      isOpen={pendingAction !== undefined}
      onClose={() => setPendingAction(undefined)}
      title={t('discardChanges.title')}
      description={t('discardChanges.description')}
      confirmLabel={t('discardChanges.confirm')}
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      isAvailableOffline
    />
  );
}
