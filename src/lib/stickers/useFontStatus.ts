import {type QueryStatus, skipToken, useQuery} from '@tanstack/react-query';

import {useServices} from '@sotto/lib/services/context';

/** Loads `fontFamily` where fonts are not linked into the app. */
export function useFontStatus(fontFamily: string): QueryStatus {
  const {fontLoader} = useServices();
  const {status} = useQuery({
    queryKey: ['font', fontFamily],
    queryFn: fontLoader
      ? () => fontLoader.loadFont(fontFamily).then(() => fontFamily)
      : skipToken,
    staleTime: 'static',
  });
  return fontLoader ? status : 'success';
}
