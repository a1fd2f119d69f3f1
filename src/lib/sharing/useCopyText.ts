import {useMutation} from '@tanstack/react-query';

import {useServices} from '@sotto/lib/services/context';
import {useToast} from '@sotto/lib/toasts/context';

export function useCopyText(confirmationText: string): (text: string) => void {
  const {clipboard} = useServices();
  const showToast = useToast();
  const {mutate} = useMutation({
    mutationFn: (text: string) => clipboard.copyText(text),
    onSuccess: () => showToast(confirmationText),
  });
  return mutate;
}
