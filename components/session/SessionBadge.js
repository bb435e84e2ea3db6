import Badge from '../ui/Badge.js';

export default function SessionBadge({ status, isReportSent }) {
  if (status === 'draft') return <Badge label="Draft" tone="warning" />;
  return <Badge label={isReportSent ? 'Report sent' : 'Completed'} tone="success" />;
}
