import { useState } from 'react';
import SessionRow from '../../../components/session/SessionRow.js';
import SyncStatusLine from '../../../components/sync/SyncStatusLine.js';
import { ChipGroup } from '../../../components/ui/Chip.js';
import { listOptions } from '../../../components/ui/ChoiceGroup.js';
import EmptyState from '../../../components/ui/EmptyState.js';
import Screen, { ListBody } from '../../../components/ui/Screen.js';
import SearchField from '../../../components/ui/SearchField.js';
import { filterSessions, SESSION_FILTERS } from '../../../domain/search.js';
import { formatCount } from '../../../domain/text.js';
import { useSearch } from '../../../hooks/useSearch.js';
import { useFocusedStoreValue } from '../../../hooks/useStoreValue.js';

const FILTER_OPTIONS = listOptions(SESSION_FILTERS);

const renderSession = ({ item }) => <SessionRow summary={item} />;

export default function SessionsRoute() {
  const sessions = useFocusedStoreValue((store) => store.listSessions());
  const clients = useFocusedStoreValue((store) => store.listClients());
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const matchingClients = useSearch(clients, query);
  const matches = filterSessions(sessions, matchingClients, filter);
  const hasSessions = sessions.length > 0;

  return (
    <Screen title="Sessions" hasBackButton={false}>
      <ListBody
        hasTabBar
        data={matches}
        renderItem={renderSession}
        header={
          hasSessions && (
            <>
              <SearchField label="Search by client" value={query} onChangeText={setQuery} />

              <ChipGroup
                wraps
                label="Filter"
                options={FILTER_OPTIONS}
                value={filter}
                onChange={setFilter}
              />

              <SyncStatusLine caption={formatCount(matches.length, 'session')} />
            </>
          )
        }
        ListEmptyComponent={
          hasSessions ? (
            <EmptyState
              icon="search-outline"
              title="No matching sessions"
              message="Try another name or filter."
            />
          ) : (
            <EmptyState
              icon="clipboard-outline"
              title="No sessions yet"
              message="Open a client and tap New session to begin a skin analysis."
            />
          )
        }
      />
    </Screen>
  );
}
