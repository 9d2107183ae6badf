import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@/contexts/ScopeContext';
import { findGrow } from '@/database/grows/grow.repository';
import {
  findNewestPhoto,
  listPhotos,
  type PhotoFilter,
} from '@/database/photos/photo.repository';
import type { Grow } from '@/domain/grows/grow';
import type { Photo } from '@/domain/photos/photo';
import { getPhotoUri } from '@/services/photos/photoFile.service';
import { recoverPhotoFiles } from '@/services/photos/photoTransfer.service';
import { useIsOnline } from '../useIsOnline';
import { useLocalQuery } from '../useLocalQuery';

export function usePhotos(filter: PhotoFilter): UseQueryResult<Photo[]> {
  return useLocalQuery(['photos', filter], database =>
    listPhotos(database, filter)
  );
}

export function useGrowPhotos(
  filter: PhotoFilter
): UseQueryResult<{ grow: Grow; photos: Photo[] } | null> {
  return useLocalQuery(['growPhotos', filter], database => {
    const grow = findGrow(database, filter.growId);
    return grow ? { grow, photos: listPhotos(database, filter) } : null;
  });
}

export function usePhotoPair(
  growId: string,
  photoIds: string[]
): UseQueryResult<{ grow: Grow; older: Photo; newer: Photo } | null> {
  return useLocalQuery(['photoPair', photoIds], database => {
    const grow = findGrow(database, growId);
    const [newer, older] = listPhotos(database, { growId, photoIds });
    return grow && older && newer ? { grow, older, newer } : null;
  });
}

export function useNewestPhoto(growId: string): Photo | null {
  const { data } = useLocalQuery(['newestPhoto', growId], database =>
    findNewestPhoto(database, growId)
  );
  // A recycled list cell holds another grow's result until its own has loaded.
  return data?.growId === growId ? data : null;
}

/** The URI from which an image view loads the stored file at `path`. */
export function usePhotoDisplayUri(path: string): string {
  const scope = useAccountScope();
  return scope.adapters.fileStorage.getDisplayUri(getPhotoUri(scope, path));
}

/** While `isMissing`, fetches the photo back, and tries again on reconnection. */
export function usePhotoRecovery(
  photo: Photo,
  isMissing: boolean
): UseQueryResult<null> {
  const scope = useAccountScope();
  return useQuery({
    queryKey: ['photoRecovery', photo.id, useIsOnline()],
    queryFn: ({ signal }) =>
      recoverPhotoFiles(scope, photo, signal).then(() => null),
    enabled: isMissing,
    gcTime: 0,
  });
}
