import Text from '../ui/Text.js';
import HealthCheckCard from './HealthCheckCard.js';
import PhasePhotosCard from './PhasePhotosCard.js';
import SessionDateRow from './SessionDateRow.js';

export function BeforePhotosStep({ client, visit, editor }) {
  return (
    <>
      <Text variant="caption">
        Hair back and no makeup. Keep the same light, backdrop and distance at every visit.
      </Text>
      <PhasePhotosCard client={client} visit={visit} phase="before" />
      <HealthCheckCard client={client} session={visit.session} />
      <SessionDateRow session={visit.session} editor={editor} />
    </>
  );
}

export function AfterPhotosStep({ client, visit }) {
  return (
    <>
      <Text variant="caption">
        Optional. The camera overlays today’s before photos, so that each pair lines up.
      </Text>
      <PhasePhotosCard client={client} visit={visit} phase="after" />
    </>
  );
}
