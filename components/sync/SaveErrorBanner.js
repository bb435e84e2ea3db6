import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { describeError, useAction } from '../../hooks/useAction.js';
import { useStoreValue } from '../../hooks/useStoreValue.js';
import { palette, spacing } from '../../utils/theme.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import { useGutter } from '../ui/Screen.js';

/** Stays under every screen for as long as changes are in memory only. */
export default function SaveErrorBanner() {
  const { store } = useWorkspace();
  const saveError = useStoreValue(({ state }) => state.getState().saveError);
  const [retrySave, isSaving] = useAction(() => store.persist());
  const padding = {
    paddingHorizontal: useGutter(),
    paddingBottom: useSafeAreaInsets().bottom + spacing.md,
  };
  if (!saveError) return null;

  return (
    <View style={[styles.container, padding]}>
      <Banner
        tone="danger"
        title={describeError(saveError)}
        message="Your changes are kept while Skinloupe stays open. Free up some space and try again."
      >
        <Button label="Try saving again" isBusy={isSaving} onPress={retrySave} />
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: palette.page },
});
