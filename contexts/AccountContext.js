import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createAccount } from '../services/account/account.js';
import { useDevice } from './DeviceContext.js';

const AccountContext = createContext(null);

export function AccountProvider({ children }) {
  const device = useDevice();
  const [account] = useState(() => createAccount(device));
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    account.restoreAccount().catch(setRestoreError);
    const subscription = device.subscribeToAppState(account.lock.handleAppState);
    return () => subscription.remove();
  }, [account, device]);

  if (restoreError) throw restoreError;
  return <AccountContext value={account}>{children}</AccountContext>;
}

export const useAccount = () => use(AccountContext);
export const useAccountState = () => useStore(useAccount().state);
export const useLockState = () => useStore(useAccount().lock.state);
