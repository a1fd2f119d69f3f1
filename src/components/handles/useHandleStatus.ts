import {useTranslation} from 'react-i18next';
import {useDebounce} from 'use-debounce';

import {getErrorMessage} from '@sotto/lib/api/ApiError';
import {findHandleError} from '@sotto/lib/handles';
import {useAccount} from '@sotto/lib/queries/account';
import {useHandleAvailabilityQuery} from '@sotto/lib/queries/handles';

const DEBOUNCE_DELAY_MS = 250;

interface HandleStatus {
  kind: 'hint' | 'checking' | 'available' | 'error';
  text: string;
}

/** Describes a handle while it is typed. */
export function useHandleStatus(handle: string): HandleStatus {
  const {t} = useTranslation();
  const isCurrentHandle = handle === useAccount().handle;
  const validationError = findHandleError(handle);
  const [debouncedHandle] = useDebounce(handle, DEBOUNCE_DELAY_MS);
  const shouldCheck =
    handle === debouncedHandle && !validationError && !isCurrentHandle;
  const {data: availability, error} = useHandleAvailabilityQuery(
    shouldCheck ? handle : null,
  );

  if (isCurrentHandle) {
    return {kind: 'hint', text: t('handle.current')};
  }
  if (validationError) {
    return {
      kind: validationError === 'tooShort' ? 'hint' : 'error',
      text: t(`handle.${validationError}`),
    };
  }
  if (error) {
    return {kind: 'error', text: getErrorMessage(error)};
  }
  if (!availability) {
    return {kind: 'checking', text: t('handle.checking')};
  }
  return availability.available
    ? {kind: 'available', text: t('handle.available')}
    : {kind: 'error', text: t('handle.taken')};
}
