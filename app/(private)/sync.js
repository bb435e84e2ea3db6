import SignInBanner from '../../components/sync/SignInBanner.js';
import Badge from '../../components/ui/Badge.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import ListRow, { RowGroup } from '../../components/ui/ListRow.js';
import Screen, { ListBody } from '../../components/ui/Screen.js';
import Text from '../../components/ui/Text.js';
import { useSyncState, useWorkspace } from '../../contexts/WorkspaceContext.js';
import { describeError, useAction } from '../../hooks/useAction.js';
import { useSyncQueue } from '../../hooks/useSyncQueue.js';
import { palette } from '../../utils/theme.js';

function renderQueueItem({ item: { title, subtitle, cause, isFailed } }) {
  const badge = isFailed ? (
    <Badge label="Failed" icon="warning-outline" tone="danger" />
  ) : (
    <Badge label="Waiting" />
  );
  return (
    <RowGroup>
      <ListRow title={title} subtitle={subtitle} accessory={badge}>
        {cause && (
          <Text variant="caption" color={palette.danger}>
            {cause}
          </Text>
        )}
      </ListRow>
    </RowGroup>
  );
}

function ConnectionBanner() {
  const { isOnline, needsSignIn, error } = useSyncState();
  if (needsSignIn) return <SignInBanner />;
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title="No connection"
        message="Your work is saved on this phone and syncs when the connection returns."
      />
    );
  }
  return error && <Banner tone="warning" message={describeError(error)} />;
}

export default function SyncRoute() {
  const { sync, records } = useWorkspace();
  const { items, notices } = useSyncQueue();
  const [retrySync, isSyncing] = useAction(sync.retryFailed);
  const [dismissNotice] = useAction(records.dismissNotice);

  return (
    <Screen
      title="Sync"
      footer={
        <Button
          label={items.length > 0 ? 'Retry' : 'Sync now'}
          isBusy={isSyncing}
          onPress={retrySync}
        />
      }
    >
      <ListBody
        data={items}
        renderItem={renderQueueItem}
        header={
          <>
            <ConnectionBanner />
            {notices.map(({ id, message }) => (
              <Banner key={id} tone="danger" message={message}>
                <Button label="Dismiss" variant="secondary" onPress={() => dismissNotice(id)} />
              </Banner>
            ))}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title="Nothing is waiting"
            message="Everything on this phone has reached the server."
          />
        }
      />
    </Screen>
  );
}
