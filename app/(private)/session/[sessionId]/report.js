import { Redirect } from 'expo-router';
import ReportScreen from '../../../../components/report/ReportScreen.js';
import VisitLoader from '../../../../components/session/VisitLoader.js';
import { isCompleted } from '../../../../domain/session.js';

function renderReport(data) {
  const { session } = data.visit;
  return isCompleted(session) ? (
    <ReportScreen {...data} />
  ) : (
    <Redirect href={`/session/${session.id}`} />
  );
}

export default function ReportRoute() {
  return <VisitLoader>{renderReport}</VisitLoader>;
}
