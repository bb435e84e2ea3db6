import { useWorkspace } from '../contexts/WorkspaceContext.js';
import { useErrorToast } from './useAction.js';

/** Edits that save as they are made. Each resolves once it is stored or its failure is shown. */
export function useSessionEditor(sessionId) {
  const { store, records } = useWorkspace();
  const showError = useErrorToast();

  const updateSession = (changes) => records.updateSession(sessionId, changes).catch(showError);
  return {
    updateSession,
    goToStep: (step) => records.goToStep(sessionId, step).catch(showError),
    savePlan: (plan) => records.savePlan(sessionId, plan).catch(showError),

    /** Applies `getChanges(session)` to the current step, which then no longer counts as kept. */
    updateAssessment(getChanges) {
      const { session } = store.getVisit(sessionId);
      const keptSteps = session.keptSteps.filter((step) => step !== session.currentStep);
      return updateSession({ ...getChanges(session), keptSteps });
    },
  };
}
