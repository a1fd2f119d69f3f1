import {useNavigation} from '@react-navigation/native';

import type {Message} from '@sotto/lib/api/types';

export function useOpenMessageSticker({text, reply}: Message): () => void {
  const navigation = useNavigation();

  return () =>
    navigation.navigate(
      'Tabs',
      {
        screen: 'Studio',
        params: {
          source: {kind: 'message', text, replyText: reply?.text ?? null},
        },
      },
      {pop: true},
    );
}
