import { useState } from 'react';

/** Returns `[size, onLayout]`. A hidden screen measures as zero, which is ignored. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    if (width > 0) setSize({ width, height });
  }
  return [size, handleLayout];
}
