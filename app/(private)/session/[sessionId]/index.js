import SessionWizard from '../../../../components/session/SessionWizard.js';
import VisitLoader from '../../../../components/session/VisitLoader.js';

export default function SessionRoute() {
  return <VisitLoader>{(data) => <SessionWizard {...data} />}</VisitLoader>;
}
