import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { formatLongDate } from '../../domain/dates.js';
import { ANGLES } from '../../domain/photos.js';
import { findVisitPair } from '../../domain/progress.js';
import { findLastDelivery } from '../../domain/reportSends.js';
import { isCompleted, STEP, STEP_TITLES } from '../../domain/session.js';
import { spacing } from '../../utils/theme.js';
import SessionBadge from '../session/SessionBadge.js';
import Chip from '../ui/Chip.js';
import EmptyState from '../ui/EmptyState.js';
import { Row } from '../ui/Layout.js';
import ListRow, { RowGroup } from '../ui/ListRow.js';
import { ListBody } from '../ui/Screen.js';

function TimelineEntry({ visit }) {
  const { session, plan, sends, visitNumber } = visit;
  const hasPair = Object.keys(ANGLES).some((angle) => findVisitPair([visit], session.id, angle));
  const detail = isCompleted(session)
    ? plan?.treatment
    : `Step ${session.currentStep} of ${STEP.review}: ${STEP_TITLES[session.currentStep]}`;

  return (
    <RowGroup>
      <ListRow
        title={formatLongDate(session.sessionDate)}
        subtitle={[`Visit ${visitNumber}`, detail].filter(Boolean).join(' · ')}
        accessory={
          <SessionBadge status={session.status} isReportSent={Boolean(findLastDelivery(sends))} />
        }
        onPress={() => router.navigate(`/session/${session.id}`)}
      />
      {(isCompleted(session) || hasPair) && (
        <Row wraps gap="sm" style={styles.actions}>
          {isCompleted(session) && (
            <Chip
              label="Report"
              icon="document-text-outline"
              onPress={() => router.navigate(`/session/${session.id}/report`)}
            />
          )}
          {hasPair && (
            <Chip
              label="Before and after"
              icon="images-outline"
              onPress={() =>
                router.navigate(`/clients/${session.clientId}/compare?sessionId=${session.id}`)
              }
            />
          )}
        </Row>
      )}
    </RowGroup>
  );
}

export default function TimelineSection({ history, header }) {
  return (
    <ListBody
      data={[...history].reverse()}
      keyExtractor={(visit) => visit.session.id}
      renderItem={({ item }) => <TimelineEntry visit={item} />}
      header={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <EmptyState
          icon="clipboard-outline"
          title="Nothing here yet"
          message="Each session is listed here, newest first."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.sm },
  actions: { rowGap: 0, paddingVertical: spacing.xs },
});
