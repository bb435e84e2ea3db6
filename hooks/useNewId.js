import { useState } from 'react';
import { useDevice } from '../contexts/DeviceContext.js';

/** One id for the life of a form, so that saving twice cannot create two records. */
export function useNewId() {
  const device = useDevice();
  return useState(() => device.createId())[0];
}
