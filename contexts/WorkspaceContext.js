import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';

const WorkspaceContext = createContext(null);

export function WorkspaceProvider({ workspace, children }) {
  useEffect(() => {
    workspace.scheduler.start();
    return workspace.scheduler.stop;
  }, [workspace]);

  return <WorkspaceContext value={workspace}>{children}</WorkspaceContext>;
}

export const useWorkspace = () => use(WorkspaceContext);
export const useSyncState = (selector) => useStore(useWorkspace().sync.state, selector);
export const useIsOnline = () => useSyncState((state) => state.isOnline);
