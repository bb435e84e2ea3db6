import { createContext, use } from 'react';

export const DeviceContext = createContext(null);

export const useDevice = () => use(DeviceContext);
