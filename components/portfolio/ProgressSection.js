import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { hasConsent } from '../../domain/consent.js';
import { findProgressPair, listCompletedVisits } from '../../domain/progress.js';
import { usePdfAction } from '../../hooks/usePdfAction.js';
import ConsentPrompt from '../clients/ConsentPrompt.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import { ScrollBody } from '../ui/Screen.js';
import AngleComparison from './AngleComparison.js';
import RatingsChart from './RatingsChart.js';

export default function ProgressSection({ client, history, header }) {
  const { documents, sharing } = useWorkspace();
  const [sharePortfolio, isSharing] = usePdfAction(
    () => documents.printPortfolio(client.id),
    sharing.shareBytes,
  );
  const hasCompletedVisit = listCompletedVisits(history).length > 0;

  return (
    <ScrollBody>
      {header}
      {hasCompletedVisit && !hasConsent(client) ? (
        <ConsentPrompt client={client} />
      ) : (
        <AngleComparison
          history={history}
          findPair={(angle) => findProgressPair(history, angle)}
          emptyState={
            <EmptyState
              icon="git-compare-outline"
              title="Add another session to compare"
              message="Progress needs two completed sessions with a before photo from this angle."
            />
          }
        />
      )}
      <RatingsChart history={history} />
      {hasCompletedVisit && (
        <Button
          label="Share portfolio PDF"
          icon="share-outline"
          variant="secondary"
          isBusy={isSharing}
          onPress={sharePortfolio}
        />
      )}
    </ScrollBody>
  );
}
