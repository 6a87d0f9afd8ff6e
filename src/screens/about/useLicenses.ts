import { useQuery, type UseQueryResult } from '@tanstack/react-query';

export interface License {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Undefined if the package ships no license text. */
  text: string | undefined;
}

async function loadLicenses(): Promise<License[]> {
  const { PACKAGES, TEXTS } = await import('./licenses.generated');
  return PACKAGES.map(([name, license, textIndex]) => ({
    name,
    license,
    text: TEXTS[textIndex],
  }));
}

/** The texts are large, so their module is evaluated on first use. */
export function useLicenses(): UseQueryResult<License[]> {
  return useQuery({ queryKey: ['licenses'], queryFn: loadLicenses });
}
