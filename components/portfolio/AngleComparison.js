import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, formatInterval } from '../../domain/dates.js';
import { ANGLES, PHASES } from '../../domain/photos.js';
import { palette } from '../../utils/theme.js';
import { ChipGroup } from '../ui/Chip.js';
import { listOptions } from '../ui/ChoiceGroup.js';
import Icon from '../ui/Icon.js';
import { Column, Row } from '../ui/Layout.js';
import SegmentedControl from '../ui/SegmentedControl.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import PhotoPickerSheet from './PhotoPickerSheet.js';
import SideBySideView from './SideBySideView.js';
import WipeView from './WipeView.js';

const VIEWS = {
  sideBySide: { label: 'Side by side', PairView: SideBySideView },
  wipe: { label: 'Wipe', PairView: WipeView },
};

function SideCaption({ photo, onPress }) {
  return (
    <Touchable accessibilityHint="Changes this photo" style={styles.caption} onPress={onPress}>
      <Row gap="xs">
        <Text variant="label" color={palette.primaryText} maxFontSizeMultiplier={1.3}>
          {formatDate(photo.sessionDate)}
        </Text>
        <Icon name="chevron-down" size={14} />
      </Row>
      <Text variant="caption" align="center">
        Visit {photo.visitNumber} · {PHASES[photo.phase].label}
      </Text>
    </Touchable>
  );
}

function Comparison({ history, defaultPair, PairView }) {
  const [chosenIds, setChosenIds] = useState({});
  const [pickingIndex, setPickingIndex] = useState(null);
  const photos = history.flatMap((visit) => visit.photos);
  const pair = defaultPair.map(
    (photo, index) => photos.find(({ id }) => id === chosenIds[index]) ?? photo,
  );

  function choosePhoto({ id }) {
    setChosenIds({ ...chosenIds, [pickingIndex]: id });
    setPickingIndex(null);
  }

  return (
    <Column gap="xs">
      <PairView pair={pair} />
      <Row>
        {pair.map((photo, index) => (
          <SideCaption
            key={index}
            photo={photo}

            onPress={() => setPickingIndex(index)}
          />
        ))}
      </Row>
      <Text variant="overline" align="center">
        {formatInterval(pair[0].sessionDate, pair[1].sessionDate)}
      </Text>
      {pickingIndex !== null && (
        <PhotoPickerSheet
          history={history}
          initialSessionId={pair[pickingIndex].sessionId}
          onPick={choosePhoto}
          onClose={() => setPickingIndex(null)}
        />
      )}
    </Column>
  );
}

/** Compares the two photos that `findPair(angle)` returns, or shows `emptyState` for null. */
export default function AngleComparison({ history, findPair, emptyState }) {
  const [angle, setAngle] = useState(() => Object.keys(ANGLES).find(findPair) ?? 'front');
  const [view, setView] = useState('sideBySide');
  const pair = findPair(angle);
  return (
    <>
      <ChipGroup
        wraps
        label="Angle"
        options={listOptions(ANGLES)}
        value={angle}
        onChange={setAngle}
      />
      {pair ? (
        <>
          <Comparison
            key={angle}
            history={history}
            defaultPair={pair}
            PairView={VIEWS[view].PairView}
          />
          <SegmentedControl
            label="View"
            options={listOptions(VIEWS)}
            value={view}
            onChange={setView}
          />
        </>
      ) : (
        emptyState
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, alignItems: 'center' },
});
