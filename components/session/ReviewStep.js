import { router } from 'expo-router';
import { useDialog } from '../../contexts/DialogContext.js';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { CONDITIONS } from '../../domain/conditions.js';
import { describeModality } from '../../domain/modalities.js';
import { describePores } from '../../domain/pores.js';
import { isCompleted, listMissingSteps, STEP, STEP_TITLES } from '../../domain/session.js';
import { SKIN_TYPES } from '../../domain/skinType.js';
import { formatCount } from '../../domain/text.js';
import { useAction } from '../../hooks/useAction.js';
import { usePlan } from '../../hooks/usePlan.js';
import Cautions from '../plan/Cautions.js';
import { ChangedFindingsOffer } from '../plan/PlanOffers.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ListRow, { RowGroup } from '../ui/ListRow.js';
import SessionDateRow from './SessionDateRow.js';

function summarizeSteps({ session, photos }, plan) {
  const countPhotos = (phase) =>
    formatCount(photos.filter((photo) => photo.phase === phase).length, 'photo');
  const ratings = Object.entries(CONDITIONS)
    .filter(([condition]) => session.conditions[condition].severity)
    .map(([condition, { label }]) => `${label}: ${session.conditions[condition].severity}`);
  const modalities = plan.modalities.map((modality) => describeModality(modality).label).join(', ');
  const planLines = [plan.treatment, modalities, formatCount(plan.products.length, 'product')];
  return [
    { step: STEP.beforePhotos, icon: 'camera-outline', summary: countPhotos('before') },
    { step: STEP.skinType, icon: 'water-outline', summary: SKIN_TYPES[session.skinType]?.label },
    {
      step: STEP.fitzpatrick,
      icon: 'sunny-outline',
      summary: session.fitzType && `Type ${session.fitzType}`,
    },
    { step: STEP.pores, icon: 'search-outline', summary: describePores(session.pores) },
    { step: STEP.conditions, icon: 'pulse-outline', summary: ratings.join('\n') },
    { step: STEP.plan, icon: 'leaf-outline', summary: planLines.filter(Boolean).join('\n') },
    { step: STEP.afterPhotos, icon: 'images-outline', summary: countPhotos('after') },
  ];
}

function DeleteSessionButton({ visit: { session, photos } }) {
  const { records } = useWorkspace();
  const showDialog = useDialog();
  const [deleteSession] = useAction(async () => {
    const isConfirmed = await showDialog({
      title: 'Delete this session?',
      message: `This also deletes its plan and ${formatCount(photos.length, 'photo')}. It can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    router.dismissTo(`/clients/${session.clientId}`);
    await records.deleteSession(session.id);
  });
  return (
    <Button
      label="Delete session"
      icon="trash-outline"
      variant="plainDestructive"
      onPress={deleteSession}
    />
  );
}

export default function ReviewStep({ client, visit, editor }) {
  const { session } = visit;
  const { plan, suggestion, cautions } = usePlan(client, visit);
  const missingSteps = isCompleted(session) ? [] : listMissingSteps(visit);
  const summaries = summarizeSteps(visit, plan).filter(
    ({ step }) => !missingSteps.some((missing) => missing.step === step),
  );

  return (
    <>
      {missingSteps.length > 0 && (
        <RowGroup title="Still needed">
          {missingSteps.map(({ step, detail }) => (
            <ListRow
              key={step}
              icon="alert-circle-outline"
              tone="danger"
              title={STEP_TITLES[step]}
              subtitle={detail}
              onPress={() => editor.goToStep(step)}
            />
          ))}
        </RowGroup>
      )}
      <Cautions cautions={cautions} />
      <ChangedFindingsOffer plan={plan} suggestion={suggestion} onChange={editor.savePlan} />
      <Banner
        icon="lock-closed-outline"
        message={`${isCompleted(session) ? 'Completing locked' : 'Completing locks'} the date, the findings of steps 2 to 5 and new before photos. The plan, after photos and teaching notes stay editable.`}
      />
      <RowGroup title="Summary">
        {summaries.map(({ step, icon, summary }) => (
          <ListRow
            key={step}
            icon={icon}
            title={
              STEP_TITLES[step] +
              (session.keptSteps.includes(step) ? ' (kept from last visit)' : '')
            }
            subtitle={summary}
            onPress={() => editor.goToStep(step)}
          />
        ))}
      </RowGroup>
      <SessionDateRow session={session} editor={editor} />
      <DeleteSessionButton visit={visit} />
    </>
  );
}
