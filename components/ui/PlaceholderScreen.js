import { router } from 'expo-router';
import Button from './Button.js';
import EmptyState, { LoadingState } from './EmptyState.js';
import Screen, { ScrollBody } from './Screen.js';

/** Stands in for a screen whose `subject` is still loading, or does not exist. */
export default function PlaceholderScreen({ subject, isLoading = false }) {
  return (
    <Screen title={subject}>
      <ScrollBody>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="help-outline"
            title={`${subject} not found`}
            message="It may have been deleted."
          >
            <Button label="Go to Clients" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
