import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountScope } from '@/contexts/ScopeContext';
import {
  countCloudPhotos,
  countDeviceOnlyPhotos,
} from '@/database/photos/cloudPhoto.repository';
import type { CloudPhotoCount } from '@/domain/photos/cloudPhoto';
import { PhotoSyncWorker } from '@/services/photos/photoSync.service';
import { LOCAL_QUERY_KEY, useLocalQuery } from '../useLocalQuery';

const QUEUE_KEY = 'cloudPhotoQueue';

interface CloudPhotoQueue {
  counts: CloudPhotoCount[];
  deviceOnlyCount: number;
}

export function useCloudPhotoQueue(): UseQueryResult<CloudPhotoQueue> {
  return useLocalQuery([QUEUE_KEY], database => ({
    counts: countCloudPhotos(database),
    deviceOnlyCount: countDeviceOnlyPhotos(database),
  }));
}

/** Runs the photo worker while it is mounted, and wakes it after each write. */
export function usePhotoSync(): void {
  const scope = useAccountScope();
  const queryClient = useQueryClient();

  useEffect(() => {
    const worker = new PhotoSyncWorker(
      scope,
      () =>
        void queryClient.invalidateQueries({
          queryKey: [LOCAL_QUERY_KEY, QUEUE_KEY],
        })
    );
    worker.start();
    const unsubscribe = queryClient.getMutationCache().subscribe(event => {
      if (event.type === 'updated' && event.action.type === 'success')
        void worker.processQueue();
    });
    return () => {
      unsubscribe();
      worker.stop();
    };
  }, [scope, queryClient]);
}
