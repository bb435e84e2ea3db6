import { router } from 'expo-router';
import { useState } from 'react';
import ClientRow from '../../../components/clients/ClientRow.js';
import SyncStatusLine from '../../../components/sync/SyncStatusLine.js';
import Button from '../../../components/ui/Button.js';
import EmptyState, { LoadingState } from '../../../components/ui/EmptyState.js';
import FloatingButton from '../../../components/ui/FloatingButton.js';
import Screen, { ListBody } from '../../../components/ui/Screen.js';
import SearchField from '../../../components/ui/SearchField.js';
import { formatCount } from '../../../domain/text.js';
import { useSearch } from '../../../hooks/useSearch.js';
import { useFocusedStoreValue } from '../../../hooks/useStoreValue.js';
import { useIsFirstSync } from '../../../hooks/useSyncStatus.js';

const openNewClient = () => router.navigate('/clients/new');
const renderClient = ({ item }) => <ClientRow client={item} />;

function NoClients() {
  if (useIsFirstSync()) return <LoadingState label="Loading your clients" />;
  return (
    <EmptyState
      icon="people-outline"
      title="No clients yet – add your first"
      message="A classmate or a mannequin works too: mark them as a practice client."
    >
      <Button label="Add client" icon="add" onPress={openNewClient} />
    </EmptyState>
  );
}

function NoMatches() {
  return (
    <EmptyState
      icon="search-outline"
      title="No matching clients"
      message="Check the spelling, or try part of the name."
    />
  );
}

export default function ClientsRoute() {
  const clients = useFocusedStoreValue((store) => store.listClients());
  const [query, setQuery] = useState('');
  const matches = useSearch(clients, query);
  const hasClients = clients.length > 0;

  return (
    <Screen title="Clients" hasBackButton={false}>
      <ListBody
        hasTabBar
        data={matches}
        renderItem={renderClient}
        header={
          <>
            {hasClients && (
              <SearchField label="Search clients" value={query} onChangeText={setQuery} />
            )}
            <SyncStatusLine caption={hasClients && formatCount(matches.length, 'client')} />
          </>
        }
        ListEmptyComponent={hasClients ? NoMatches : NoClients}
      />
      {hasClients && <FloatingButton label="Add client" icon="add" onPress={openNewClient} />}
    </Screen>
  );
}
