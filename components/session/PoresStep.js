import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { describePores, findNextZone, PORE_SHAPES, PORE_ZONES } from '../../domain/pores.js';
import { isCompleted } from '../../domain/session.js';
import { drawPoreShape } from '../../utils/drawings.js';
import Card from '../ui/Card.js';
import { ChipGroup } from '../ui/Chip.js';
import ChoiceGroup, { listOptions } from '../ui/ChoiceGroup.js';
import DoubleTapGuard from '../ui/DoubleTapGuard.js';
import { Row } from '../ui/Layout.js';
import AssessmentStep from './AssessmentStep.js';
import FaceMap from './FaceMap.js';

const ZONE_CHIP_WIDTH = 96;
const ZONE_OPTIONS = listOptions(PORE_ZONES);
const SHAPE_OPTIONS = listOptions(PORE_SHAPES).map((option) => ({
  ...option,
  drawing: drawPoreShape(option.value),
}));

const FINDING = {
  isStarted: ({ pores }) => Object.values(pores).some(Boolean),
  getName: () => 'pore shapes',
  describe: ({ pores }) => describePores(pores),
};

export default function PoresStep(stepProps) {
  const { visit, editor } = stepProps;
  const { session } = visit;
  const { fontScale } = useWindowDimensions();
  const [zone, setZone] = useState(() => findNextZone(session.pores, 'forehead'));

  function pickShape(shape) {
    const pores = { ...session.pores, [zone]: shape };
    editor.updateAssessment(() => ({ pores }));
    setZone(findNextZone(pores, zone));
  }

  return (
    <AssessmentStep {...stepProps} finding={FINDING}>
      <Card>
        <Row wraps gap="xs" style={styles.zones}>
          <FaceMap pores={session.pores} activeZone={zone} onSelectZone={setZone} />
          <View style={[styles.zoneChips, { flexBasis: ZONE_CHIP_WIDTH * fontScale }]}>
            <ChipGroup wraps label="Zone" options={ZONE_OPTIONS} value={zone} onChange={setZone} />
          </View>
        </Row>
        <DoubleTapGuard contentKey={zone}>
          <ChoiceGroup
            label={`${PORE_ZONES[zone].label} pore shape`}
            options={SHAPE_OPTIONS}
            value={session.pores[zone]}
            isDisabled={isCompleted(session)}
            onChange={pickShape}
          />
        </DoubleTapGuard>
      </Card>
    </AssessmentStep>
  );
}

const styles = StyleSheet.create({
  zones: { justifyContent: 'center' },
  // One chip wide beside the face, or a full row beneath it on a narrow phone.
  zoneChips: { flexGrow: 1, maxWidth: 330 },
});
