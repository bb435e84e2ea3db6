import { router } from 'expo-router';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { countUnanswered } from '../../domain/fitzpatrick.js';
import { isCompleted, listMissingSteps, STEP } from '../../domain/session.js';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.js';
import DoubleTapGuard from '../ui/DoubleTapGuard.js';
import { navigateBack } from '../ui/Header.js';
import { Row } from '../ui/Layout.js';
import FitzpatrickTotal from './FitzpatrickTotal.js';

function NextButton({ session, editor }) {
  const isOnFitzpatrick = session.currentStep === STEP.fitzpatrick && !isCompleted(session);
  return (
    <Button
      fills
      label="Next"
      variant={isOnFitzpatrick && !session.fitzType ? 'secondary' : 'primary'}
      isDisabled={isOnFitzpatrick && countUnanswered(session.fitzAnswers) > 0}
      onPress={() => editor.goToStep(session.currentStep + 1)}
    />
  );
}

function FinishButton({ visit }) {
  const { records } = useWorkspace();
  const { session } = visit;
  const openReport = () => router.dismissTo(`/session/${session.id}/report`);
  const [completeSession, isCompleting] = useAction(async () => {
    await records.completeSession(session.id);
    openReport();
  });

  if (isCompleted(session) && !isCompleting) {
    return <Button fills label="View report" onPress={openReport} />;
  }
  return (
    <Button
      fills
      label="Complete"
      isDisabled={listMissingSteps(visit).length > 0}
      isBusy={isCompleting}
      onPress={completeSession}
    />
  );
}

export default function WizardFooter({ visit, editor }) {
  const { session } = visit;
  const { currentStep, furthestStep } = session;
  const canSkipToReview = furthestStep === STEP.review && currentStep < STEP.afterPhotos;
  const goBack = () =>
    currentStep === STEP.beforePhotos ? navigateBack() : editor.goToStep(currentStep - 1);
  return (
    <DoubleTapGuard contentKey={currentStep} gap="sm">
      {currentStep === STEP.fitzpatrick && <FitzpatrickTotal session={session} editor={editor} />}
      <Row wraps gap="sm">
        <Button label="Back" icon="chevron-back" variant="secondary" onPress={goBack} />
        {canSkipToReview && (
          <Button label="Review" variant="secondary" onPress={() => editor.goToStep(STEP.review)} />
        )}
        {currentStep < STEP.review ? (
          <NextButton session={session} editor={editor} />
        ) : (
          <FinishButton visit={visit} />
        )}
      </Row>
    </DoubleTapGuard>
  );
}
