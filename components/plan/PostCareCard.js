import { useState } from 'react';
import { View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../domain/limits.js';
import { REFERRAL_LINE, suggestPostCare } from '../../domain/postCare.js';
import Card from '../ui/Card.js';
import CheckRow, { toggleItem } from '../ui/CheckRow.js';
import TextField from '../ui/TextField.js';

export default function PostCareCard({ plan, onChange }) {
  // A line that the rules do not know stays listed after it is unchecked.
  const [initialLines] = useState(plan.postCare);
  const lines = [
    ...new Set([
      REFERRAL_LINE,
      ...suggestPostCare(plan.modalities),
      ...plan.postCare,
      ...initialLines,
    ]),
  ];

  function toggleLine(line) {
    const checkedLines = toggleItem(plan.postCare, line);
    onChange({ ...plan, postCare: lines.filter((other) => checkedLines.includes(other)) });
  }

  return (
    <Card title="Post-care" icon="heart-outline">
      <View>
        {lines.map((line) => (
          <CheckRow
            key={line}
            label={line}
            isChecked={plan.postCare.includes(line)}
            onChange={() => toggleLine(line)}
          />
        ))}
      </View>
      <TextField
        multiline
        label="More post-care advice"
        hint="Shown on report"
        maxLength={MAX_TEXT_LENGTH}
        value={plan.postCareNotes}
        onChangeText={(postCareNotes) => onChange({ ...plan, postCareNotes })}
      />
    </Card>
  );
}
