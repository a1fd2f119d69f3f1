import type {ReactNode} from 'react';

import {Screen} from '@sotto/components/common/Screen';
import {Studio} from '@sotto/components/stickers/Studio';
import {usePersonalLink} from '@sotto/lib/sharing/usePersonalLink';
import {useStickerSource} from '@sotto/lib/stickers/useStickerSource';
import type {TabPageProps} from '@sotto/navigation/routes';

export function StudioPage({route}: TabPageProps<'Studio'>): ReactNode {
  const {link, headline} = usePersonalLink();
  const {source} = useStickerSource(route.params);

  return (
    <Screen isScrollable={false}>
      <Studio link={link} headline={headline} source={source} />
    </Screen>
  );
}
