import { router } from 'expo-router';
import { useState } from 'react';
import { formatDate } from '../../domain/dates.js';
import { formatCount } from '../../domain/text.js';
import { useClientDeletion } from '../../hooks/useClientDeletion.js';
import { useClientSessions } from '../../hooks/useStoreValue.js';
import PortfolioSection from '../portfolio/PortfolioSection.js';
import ProgressSection from '../portfolio/ProgressSection.js';
import { PracticeBadge } from '../ui/Badge.js';
import { listOptions } from '../ui/ChoiceGroup.js';
import { LoadingState } from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import Identity from '../ui/Identity.js';
import { Column } from '../ui/Layout.js';
import Screen, { ScrollBody } from '../ui/Screen.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import NewSessionButton from './NewSessionButton.js';
import ProfileSection from './ProfileSection.js';
import TimelineSection from './TimelineSection.js';

// Private notes have their own section, so that the others can be turned toward the client.
const SECTIONS = {
  portfolio: { label: 'Portfolio', Section: PortfolioSection },
  progress: { label: 'Progress', Section: ProgressSection },
  timeline: { label: 'Timeline', Section: TimelineSection },
  profile: { label: 'Profile', Section: ProfileSection },
};

function describeSessions(sessions) {
  if (sessions.length === 0) return 'No sessions yet';
  return `${formatCount(sessions.length, 'session')} since ${formatDate(sessions.at(-1).sessionDate)}`;
}

function LoadingSection({ header }) {
  return (
    <ScrollBody>
      {header}
      <LoadingState />
    </ScrollBody>
  );
}

export default function ClientDetail({ client, history }) {
  const [sectionKey, setSectionKey] = useState('portfolio');
  const { deleteClient } = useClientDeletion(client.id);
  const sessions = useClientSessions(client.id);
  const Section = history ? SECTIONS[sectionKey].Section : LoadingSection;

  const header = (
    <Column>
      <Identity isLarge name={client.name} detail={describeSessions(sessions)}>
        {client.isPractice && <PracticeBadge />}
      </Identity>
      <SegmentedControl
        label="Client sections"
        options={listOptions(SECTIONS)}
        value={sectionKey}
        onChange={setSectionKey}
      />
    </Column>
  );

  return (
    <Screen
      title="Client"
      actions={
        <>
          <IconButton icon="trash-outline" label="Delete" onPress={deleteClient} />
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() => router.navigate(`/clients/${client.id}/edit`)}
          />
        </>
      }
      footer={<NewSessionButton clientId={client.id} />}
    >
      <Section client={client} history={history} header={header} />
    </Screen>
  );
}
