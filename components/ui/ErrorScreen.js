import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../hooks/useAction.js';
import { palette } from '../../utils/theme.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

export default function ErrorScreen({ error, retry }) {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        title="Skinloupe couldn’t open this"
        message={describeError(error)}
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
});
