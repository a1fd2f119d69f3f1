import {skipToken, useQuery} from '@tanstack/react-query';

import {useServices} from '@sotto/lib/services/context';

/** Returns the family that draws "Aa" in `fontFamily`, or undefined until it has loaded. */
export function useSampleFontFamily(fontFamily: string): string | undefined {
  const {fontLoader} = useServices();
  const {data: sampleFamily} = useQuery({
    queryKey: ['font', fontFamily, 'sample'],
    queryFn: fontLoader
      ? () => fontLoader.loadSampleFont(fontFamily)
      : skipToken,
    staleTime: 'static',
  });
  return fontLoader ? sampleFamily : fontFamily;
}
