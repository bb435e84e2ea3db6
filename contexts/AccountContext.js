import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createAccount } from '../services/account/account.js';
import { useDevice } from './DeviceContext.js';

const AccountContext = createContext(null);

// Android remounts the root when its activity is recreated. A second account on the same storage
// would overwrite the first one's writes.
const accountsByDevice = new WeakMap();

function getAccount(device) {
  if (!accountsByDevice.has(device)) accountsByDevice.set(device, createAccount(device));
  return accountsByDevice.get(device);
}

export function AccountProvider({ children }) {
  const account = getAccount(useDevice());
  const [restoreError, setRestoreError] = useState(null);

  useEffect(() => {
    account.restoreAccount().catch(setRestoreError);
  }, [account]);

  if (restoreError) throw restoreError;
  return <AccountContext value={account}>{children}</AccountContext>;
}

export const useAccount = () => use(AccountContext);
export const useAccountState = () => useStore(useAccount().state);
export const useLockState = () => useStore(useAccount().lock.state);
