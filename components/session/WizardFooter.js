import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { countUnanswered } from '../../domain/fitzpatrick.js';
import { isCompleted, listMissingSteps, STEP } from '../../domain/session.js';
import { useAction } from '../../hooks/useAction.js';
import Button from '../ui/Button.js';
import { navigateBack } from '../ui/Header.js';
import { Row } from '../ui/Layout.js';
import FitzpatrickTotal from './FitzpatrickTotal.js';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** False just after `step` changes, so that a double tap cannot skip a step or hit Complete. */
function useIsStepSettled(step) {
  const [settledStep, setSettledStep] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return settledStep === step;
}

function ForwardButton({ visit, editor }) {
  const { records } = useWorkspace();
  const { session } = visit;
  const { id, currentStep } = session;
  const sharedProps = { fills: true, isInert: !useIsStepSettled(currentStep) };
  const openReport = () => router.dismissTo(`/session/${id}/report`);
  const [completeSession, isCompleting] = useAction(async () => {
    await records.completeSession(id);
    openReport();
  });

  if (currentStep < STEP.review) {
    const isBlocked =
      currentStep === STEP.fitzpatrick &&
      !isCompleted(session) &&
      countUnanswered(session.fitzAnswers) > 0;
    return (
      <Button
        {...sharedProps}
        label="Next"
        isDisabled={isBlocked}
        onPress={() => editor.goToStep(currentStep + 1)}
      />
    );
  }
  if (isCompleted(session) && !isCompleting)
    return <Button {...sharedProps} label="View report" onPress={openReport} />;
  return (
    <Button
      {...sharedProps}
      label="Complete"
      isDisabled={listMissingSteps(visit).length > 0}
      isBusy={isCompleting}
      onPress={completeSession}
    />
  );
}

export default function WizardFooter({ visit, editor }) {
  const { currentStep } = visit.session;
  const goBack = () =>
    currentStep === STEP.beforePhotos ? navigateBack() : editor.goToStep(currentStep - 1);
  return (
    <>
      {currentStep === STEP.fitzpatrick && (
        <FitzpatrickTotal session={visit.session} editor={editor} />
      )}
      <Row>
        <Button label="Back" icon="chevron-back" variant="secondary" onPress={goBack} />
        <ForwardButton visit={visit} editor={editor} />
      </Row>
    </>
  );
}
