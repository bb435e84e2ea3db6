import { useEffect, useState } from 'react';
import { useIsOnline, useWorkspace } from '../contexts/WorkspaceContext.js';

/** Returns `{uri, isUnavailable}`. A failed load runs again when its cause may have passed. */
export function usePhotoUri({ id, sessionId, uploadState }, size) {
  const { viewingCopies } = useWorkspace();
  const isOnline = useIsOnline();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const copy = viewingCopies.acquireCopy({ id, sessionId }, size);
    copy.uriPromise.then(
      (uri) => isCurrent && setResult({ id, uri }),
      () => isCurrent && setResult({ id, isUnavailable: true }),
    );
    return () => {
      isCurrent = false;
      copy.release();
    };
  }, [viewingCopies, id, sessionId, size, isOnline, uploadState]);

  // A recycled list cell still holds the previous photo's result.
  return result?.id === id ? result : { uri: viewingCopies.findUri({ id }, size) };
}
