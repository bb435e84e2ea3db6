import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Layout.js';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Ignores touches just after `contentKey` changes, so that the second half of a double tap cannot
 * hit the control that took the place of the first.
 */
export default function DoubleTapGuard({ contentKey, ...props }) {
  const [settledKey, setSettledKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return <Column style={settledKey !== contentKey && styles.inert} {...props} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
