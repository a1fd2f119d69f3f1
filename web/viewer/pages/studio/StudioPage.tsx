import {type ReactNode, useMemo} from 'react';

import {useTranslation} from 'react-i18next';
import {useSearchParams} from 'wouter';

import {Button} from '@sotto/components/common/Button';
import {ErrorState} from '@sotto/components/common/ErrorState';
import {TabHeader} from '@sotto/components/common/TabHeader';
import {MessagePlaceholder} from '@sotto/components/messages/MessagePlaceholder';
import {Studio} from '@sotto/components/stickers/Studio';
import {useStickerSource} from '@sotto/lib/stickers/useStickerSource';

import {useProfileQuery} from '../../session/queries';
import {FullHeightPage} from '../FullHeightPage';
import {StudioSkeleton} from './StudioSkeleton';
import {MAX_STUDIO_WIDTH} from './studioWidth';

export function StudioPage(): ReactNode {
  const {t} = useTranslation();
  const profileQuery = useProfileQuery();
  const profile = profileQuery.data;
  const [searchParams, setSearchParams] = useSearchParams();
  const parameters = useMemo(
    () => Object.fromEntries(searchParams),
    [searchParams],
  );
  const {source, error, refetch} = useStickerSource(parameters);

  if (profile && source) {
    return (
      <FullHeightPage maxWidth={MAX_STUDIO_WIDTH}>
        <Studio
          link={profile.link}
          headline={profile.sendPageHeadline}
          source={source}
        />
      </FullHeightPage>
    );
  }
  if (!error && !profileQuery.error) {
    return <StudioSkeleton />;
  }
  return (
    <FullHeightPage maxWidth={MAX_STUDIO_WIDTH}>
      <TabHeader title={t('studio.title')} />
      {error ? (
        <MessagePlaceholder error={error} onRetry={refetch}>
          <Button
            label={t('share.makeSticker')}
            onPress={() => setSearchParams({})}
          />
        </MessagePlaceholder>
      ) : (
        <ErrorState error={profileQuery.error} onRetry={profileQuery.refetch} />
      )}
    </FullHeightPage>
  );
}
