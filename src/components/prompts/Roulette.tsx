import type {ReactNode} from 'react';

import {ErrorState} from '@sotto/components/common/ErrorState';
import {usePromptsQuery} from '@sotto/lib/queries/prompts';

import {type RouletteCallbacks, RouletteContent} from './RouletteContent';
import {RouletteSkeleton} from './RouletteSkeleton';

/** Fills its parent, below the screen's header. */
export function Roulette(props: RouletteCallbacks): ReactNode {
  const {data: prompts, error, refetch} = usePromptsQuery();

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return prompts ? (
    <RouletteContent prompts={prompts} {...props} />
  ) : (
    <RouletteSkeleton />
  );
}
