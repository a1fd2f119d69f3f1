import {useQuery, type UseQueryResult} from '@tanstack/react-query';

export interface LicenseNotice {
  name: string;
  /** The SPDX identifier. */
  license: string;
  text: string;
}

async function loadLicenseNotices(): Promise<LicenseNotice[]> {
  const {default: notices} = await import('../../../assets/data/licenses.json');
  return notices;
}

export function useLicenseNoticesQuery(): UseQueryResult<LicenseNotice[]> {
  return useQuery({
    queryKey: ['licenseNotices'],
    queryFn: loadLicenseNotices,
    staleTime: 'static',
  });
}
