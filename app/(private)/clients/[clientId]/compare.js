import { useLocalSearchParams } from 'expo-router';
import ClientLoader from '../../../../components/clients/ClientLoader.js';
import AngleComparison from '../../../../components/portfolio/AngleComparison.js';
import EmptyState from '../../../../components/ui/EmptyState.js';
import Screen, { ScrollBody } from '../../../../components/ui/Screen.js';
import { findVisitPair } from '../../../../domain/progress.js';

export default function CompareRoute() {
  const { sessionId } = useLocalSearchParams();
  return (
    <ClientLoader waitsForHistory>
      {({ history }) => (
        <Screen title="Before and after">
          <ScrollBody>
            <AngleComparison
              history={history}
              findPair={(angle) => findVisitPair(history, sessionId, angle)}
              emptyState={
                <EmptyState
                  icon="images-outline"
                  title="No pair for this angle"
                  message="A comparison needs a before and an after photo."
                />
              }
            />
          </ScrollBody>
        </Screen>
      )}
    </ClientLoader>
  );
}
