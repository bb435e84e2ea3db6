import { useState } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext.js';
import { describeHealthFlags } from '../../domain/health.js';
import { isCompleted } from '../../domain/session.js';
import { useAction } from '../../hooks/useAction.js';
import HealthCheckSheet, { HealthFacts } from '../clients/HealthCheckSheet.js';
import Badge from '../ui/Badge.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Fact from '../ui/Fact.js';
import { Row } from '../ui/Layout.js';
import Text from '../ui/Text.js';

const QUESTION =
  'Ask about: a pacemaker or heart condition, pregnancy or nursing, seizures, metal in the face, isotretinoin, retinoids, acids or steroids, blood thinners, recent injectables, peels or laser, rosacea, asthma, ongoing medical care, infection or sunburn, and allergies.';

export default function HealthCheckCard({ client, session }) {
  const { records } = useWorkspace();
  const [isEditing, setIsEditing] = useState(false);
  const [confirmAnswers] = useAction(() =>
    records.saveHealthCheck(
      client.id,
      { healthFlags: client.healthFlags ?? [], allergies: client.allergies },
      session.id,
    ),
  );
  const hasAnswers = client.healthFlags !== null;
  const isConfirmed = session.healthFlags !== null;

  if (isCompleted(session)) {
    return (
      <Card title="Health check" icon="medkit-outline">
        <Fact label="On that day" value={describeHealthFlags(session.healthFlags)} />
      </Card>
    );
  }
  return (
    <Card
      title="Health check"
      icon="medkit-outline"
      accessory={isConfirmed && <Badge label="Confirmed" icon="checkmark" tone="success" />}
    >
      {hasAnswers ? <HealthFacts client={client} /> : <Text variant="caption">{QUESTION}</Text>}
      <Row wraps gap="sm">
        {!isConfirmed && (
          <Button
            fills
            label={hasAnswers ? 'No changes' : 'None apply'}
            variant="secondary"
            onPress={confirmAnswers}
          />
        )}
        <Button
          fills
          label={hasAnswers ? 'Update' : 'Some apply'}
          variant="secondary"
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && (
        <HealthCheckSheet
          client={client}
          sessionId={session.id}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
