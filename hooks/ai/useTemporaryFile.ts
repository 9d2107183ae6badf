import { useEffect } from 'react';
import { useAppScope } from '@/contexts/ScopeContext';

/** Deletes the file at `uri` when `uri` changes or the component unmounts. */
export function useTemporaryFile(uri: string | undefined): void {
  const { fileStorage } = useAppScope().adapters;
  useEffect(
    () => () => {
      if (uri) void fileStorage.deleteFile(uri);
    },
    [fileStorage, uri]
  );
}
