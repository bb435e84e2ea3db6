import { useToast } from '../../contexts/ToastContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { isCompleted, STEP, STEP_TITLES } from '../../domain/session.js';
import { useAction } from '../../hooks/useAction.js';
import { useSessionEditor } from '../../hooks/useSessionEditor.js';
import PlanStep from '../plan/PlanStep.js';
import DoubleTapGuard from '../ui/DoubleTapGuard.js';
import { HeaderButton, navigateBack } from '../ui/Header.js';
import { Column } from '../ui/Layout.js';
import Screen, { ScrollBody } from '../ui/Screen.js';
import Text from '../ui/Text.js';
import ConditionsStep from './ConditionsStep.js';
import FitzpatrickStep from './FitzpatrickStep.js';
import { AfterPhotosStep, BeforePhotosStep } from './PhotoSteps.js';
import PoresStep from './PoresStep.js';
import ReviewStep from './ReviewStep.js';
import SkinTypeStep from './SkinTypeStep.js';
import StepProgress from './StepProgress.js';
import WizardFooter from './WizardFooter.js';

const STEP_COMPONENTS = {
  [STEP.beforePhotos]: BeforePhotosStep,
  [STEP.skinType]: SkinTypeStep,
  [STEP.fitzpatrick]: FitzpatrickStep,
  [STEP.pores]: PoresStep,
  [STEP.conditions]: ConditionsStep,
  [STEP.plan]: PlanStep,
  [STEP.afterPhotos]: AfterPhotosStep,
  [STEP.review]: ReviewStep,
};

export default function SessionWizard({ client, visit, previousVisit }) {
  const { store } = useWorkspace();
  const showToast = useToast();
  const { session } = visit;
  const { currentStep } = session;
  const editor = useSessionEditor(session.id);
  const Step = STEP_COMPONENTS[currentStep];
  const furthestStep = isCompleted(session)
    ? STEP.review
    : Math.max(session.furthestStep, currentStep);

  const [saveAndLeave] = useAction(async () => {
    await store.persist();
    if (!isCompleted(session)) showToast('Draft saved');
    navigateBack();
  });

  return (
    <Screen
      title={client.name}
      hasBackButton={false}
      actions={
        <HeaderButton label={isCompleted(session) ? 'Done' : 'Save draft'} onPress={saveAndLeave} />
      }
      footer={<WizardFooter visit={visit} editor={editor} />}
    >
      <ScrollBody key={currentStep}>
        <StepProgress
          currentStep={currentStep}
          furthestStep={furthestStep}
          onSelect={editor.goToStep}
        />
        <Column gap="xxs">
          <Text variant="overline">
            Step {currentStep} of {STEP.review}
          </Text>
          <Text variant="display" role="heading">
            {STEP_TITLES[currentStep]}
          </Text>
        </Column>
        <DoubleTapGuard contentKey={currentStep}>
          <Step client={client} visit={visit} previousVisit={previousVisit} editor={editor} />
        </DoubleTapGuard>
      </ScrollBody>
    </Screen>
  );
}
