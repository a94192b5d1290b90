import { ADS_PATH } from '@tendril/domain/paths';
import type { Ad } from '@tendril/domain/records';

import { useMirroredQuery, type QueryResult } from '@/lib/mirror/use-mirrored-query';

const MAX_AD_COUNT = 10;

export function useAds(): QueryResult<Ad[]> {
  return useMirroredQuery<Ad>(() => ({ collectionPath: ADS_PATH, limit: MAX_AD_COUNT }));
}
