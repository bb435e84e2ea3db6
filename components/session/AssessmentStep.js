import { useState } from 'react';
import { formatMonthDay } from '../../domain/dates.js';
import { ASSESSMENT_GUIDANCE } from '../../domain/guidance.js';
import { MAX_TEXT_LENGTH } from '../../domain/limits.js';
import { isCompleted, keepStep } from '../../domain/session.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Disclosure from '../ui/Disclosure.js';
import Text from '../ui/Text.js';
import TextField from '../ui/TextField.js';

function TeachingNotes({ session, editor }) {
  const { currentStep, teachingNotes } = session;
  return (
    <Card>
      <TextField
        multiline
        label="Teaching notes"
        placeholder="Private, never on a report"
        maxLength={MAX_TEXT_LENGTH}
        value={teachingNotes[currentStep] ?? ''}
        onChangeText={(text) =>
          editor.updateSession({ teachingNotes: { ...teachingNotes, [currentStep]: text } })
        }
      />
    </Card>
  );
}

/** Shows the last visit's finding, and offers to keep it in one tap instead of `children`. */
function ReturnVisitChoice({ client, session, previousSession, editor, finding, children }) {
  // Practice clients get the full assessment, since practicing it is the point.
  const [isAssessing, setIsAssessing] = useState(client.isPractice);
  const date = formatMonthDay(previousSession.sessionDate);
  const description = finding.describe(previousSession);

  function keepFinding() {
    editor.updateSession(keepStep(session, previousSession, session.currentStep));
    editor.goToStep(session.currentStep + 1);
  }

  const keepButton = !finding.isStarted(session) && (
    <Button
      label={`Keep ${finding.getName(previousSession)} (${date})`}
      variant="secondary"
      onPress={keepFinding}
    />
  );
  if (keepButton && !isAssessing) {
    return (
      <Card title={`Last visit, ${date}`} icon="time-outline">
        <Text>{description}</Text>
        {keepButton}
        <Button label="Reassess today" variant="secondary" onPress={() => setIsAssessing(true)} />
      </Card>
    );
  }
  const isKept = session.keptSteps.includes(session.currentStep);
  return (
    <>
      <Banner
        icon="time-outline"
        title={isKept ? `Kept from ${date}` : `Last visit, ${date}`}
        message={description}
      >
        {keepButton}
      </Banner>
      {children}
    </>
  );
}

/**
 * The frame of steps 2 to 5. A step whose result can be kept from the last visit passes
 * `finding`: the functions `isStarted`, `getName` and `describe`, which each take a session.
 */
export default function AssessmentStep({
  client,
  visit,
  previousVisit,
  editor,
  finding,
  children,
}) {
  const { session } = visit;
  return (
    <>
      {isCompleted(session) && (
        <Banner
          icon="lock-closed-outline"
          message="This session is completed, so its findings are locked."
        />
      )}
      <Disclosure title="How to assess" icon="bulb-outline">
        <Banner
          tone="primary"
          icon="bulb-outline"
          message={ASSESSMENT_GUIDANCE[session.currentStep]}
        />
      </Disclosure>
      {finding && previousVisit ? (
        <ReturnVisitChoice
          client={client}
          session={session}
          previousSession={previousVisit.session}
          editor={editor}
          finding={finding}
        >
          {children}
        </ReturnVisitChoice>
      ) : (
        children
      )}
      <TeachingNotes session={session} editor={editor} />
    </>
  );
}
