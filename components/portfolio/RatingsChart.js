import { StyleSheet } from 'react-native';
import {
  buildRatingSeries,
  describeRatingScale,
  describeRatingTrend,
} from '../../domain/progress.js';
import { drawTrend, TREND_BOX } from '../../utils/drawings.js';
import Card from '../ui/Card.js';
import Drawing from '../ui/Drawing.js';
import { Column, Row } from '../ui/Layout.js';
import Text from '../ui/Text.js';

export default function RatingsChart({ history }) {
  const { dates, series } = buildRatingSeries(history);
  if (dates.length < 2) return null;
  return (
    <Card title="Ratings over time" icon="analytics-outline">
      <Text variant="caption">{describeRatingScale(dates)}</Text>
      {series.map(({ label, ratings }) => (
        <Column
          key={label}
          gap="xs"
          accessible
          role="img"
          aria-label={`${label}: ${ratings.map((rating) => rating.label).join(', ')}`}
        >
          <Row wraps style={styles.labels}>
            <Text variant="label">{label}</Text>
            <Text variant="caption">{describeRatingTrend(ratings)}</Text>
          </Row>
          <Drawing
            drawing={drawTrend(ratings.map((rating) => rating.level))}
            style={styles.trend}
          />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  labels: { justifyContent: 'space-between', rowGap: 0 },
  trend: { width: '100%', aspectRatio: TREND_BOX.width / TREND_BOX.height },
});
