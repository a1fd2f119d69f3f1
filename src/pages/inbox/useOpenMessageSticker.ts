import {useNavigation} from '@react-navigation/native';

import type {Message} from '@sotto/lib/api/types';

export function useOpenMessageSticker({id}: Message): () => void {
  const navigation = useNavigation();

  return () =>
    navigation.navigate(
      'Tabs',
      {screen: 'Studio', params: {messageId: id}},
      {pop: true},
    );
}
