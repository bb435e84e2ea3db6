import { useState } from 'react';
import { hasConsent } from '../../domain/consent.js';
import { formatDate } from '../../domain/dates.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Fact from '../ui/Fact.js';
import { ScrollBody } from '../ui/Screen.js';
import HealthCheckSheet, { HealthFacts } from './HealthCheckSheet.js';

function describeConsent(client) {
  if (hasConsent(client)) return `Given ${formatDate(client.consentAt)}`;
  return client.consentWithdrawnAt
    ? `Withdrawn ${formatDate(client.consentWithdrawnAt)}`
    : 'Not recorded';
}

export default function ProfileSection({ client, header }) {
  const [isEditingHealth, setIsEditingHealth] = useState(false);
  return (
    <ScrollBody>
      {header}
      <Card title="Details" icon="person-outline">
        <Fact label="Email" value={client.email ?? 'Not recorded'} />
        <Fact label="Birth year" value={client.birthYear ?? 'Not recorded'} />
        <Fact label="Photo consent" value={describeConsent(client)} />
        <Fact label="Private notes" value={client.notes || 'None'} />
      </Card>
      <Card title="Health check" icon="medkit-outline">
        <HealthFacts client={client} />
        <Button
          label="Update health check"
          variant="secondary"
          onPress={() => setIsEditingHealth(true)}
        />
      </Card>
      {isEditingHealth && (
        <HealthCheckSheet client={client} onClose={() => setIsEditingHealth(false)} />
      )}
    </ScrollBody>
  );
}
