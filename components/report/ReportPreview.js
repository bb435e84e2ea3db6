import { StyleSheet, View } from 'react-native';
import { drawFaceMap, drawSeverityMeter, FACE_MAP_BOX } from '../../utils/drawings.js';
import { palette, spacing } from '../../utils/theme.js';
import PhotoFrame from '../portfolio/PhotoFrame.js';
import PhotoGrid from '../portfolio/PhotoGrid.js';
import PhotoImage from '../portfolio/PhotoImage.js';
import { PracticeBadge } from '../ui/Badge.js';
import Card from '../ui/Card.js';
import Drawing from '../ui/Drawing.js';
import Fact from '../ui/Fact.js';
import { Column, Row } from '../ui/Layout.js';
import Text from '../ui/Text.js';

function Section({ title, isEmpty = false, children }) {
  if (isEmpty) return null;
  return (
    <Column style={styles.section}>
      <Text variant="name" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

function Figure({ photo, caption }) {
  return (
    <Column gap="xxs">
      <PhotoFrame>
        <PhotoImage photo={photo} label={caption} contentFit="contain" />
      </PhotoFrame>
      <Text variant="caption" aria-hidden maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
    </Column>
  );
}

const renderFigure = (figure) => <Figure key={figure.photo.id} {...figure} />;

function Bullet({ children }) {
  return (
    <Row gap="sm" style={styles.bullet}>
      <Text aria-hidden color={palette.primaryText}>
        •
      </Text>
      <Text style={styles.fill}>{children}</Text>
    </Row>
  );
}

function Letterhead({ title, businessName, practitionerName, clientName, isPractice, date }) {
  return (
    <>
      <View style={styles.letterhead}>
        <Text variant="overline">{title}</Text>
        <Text variant="name">{businessName ?? practitionerName}</Text>
        {businessName && <Text variant="caption">{practitionerName}</Text>}
      </View>
      <View>
        <Text variant="title">{clientName}</Text>
        <Row wraps gap="sm">
          <Text>{date}</Text>
          {isPractice && <PracticeBadge />}
        </Row>
      </View>
    </>
  );
}

function Condition({ label, severity, description, change, notes }) {
  return (
    <Column gap="xxs">
      <Row>
        <Text variant="label" style={styles.fill}>
          {label}: {severity.label.toLowerCase()}
        </Text>
        <Drawing drawing={drawSeverityMeter(severity.level)} style={styles.meter} />
      </Row>
      <Text variant="caption">{[description, change].filter(Boolean).join(' · ')}</Text>
      {notes !== '' && <Text>{notes}</Text>}
    </Column>
  );
}

/** Draws the result of `buildReport`, the same content as the PDF. */
export default function ReportPreview({ report }) {
  const { letterhead, findings, treatment, modalities, postCare, postCareNotes, routine } = report;
  return (
    <Card>
      <Letterhead {...letterhead} />
      <Section title="Your skin analysis">
        <PhotoGrid>
          {report.photoPairs.map((figures) => (
            <Column key={figures[0].photo.id} gap="sm">
              {figures.map(renderFigure)}
            </Column>
          ))}
        </PhotoGrid>
        {report.photoNote && <Text variant="caption">{report.photoNote}</Text>}
        <Fact
          label="Skin type"
          value={findings.skinType.label}
          detail={findings.skinType.description}
        />
        <Fact
          label="Sun response (Fitzpatrick)"
          value={findings.fitzpatrick.label}
          detail={findings.fitzpatrick.description}
        />
        <Row>
          <Drawing drawing={drawFaceMap(findings.poreShapes)} style={styles.faceMap} />
          <Column fills gap="xs">
            <Text variant="badge">Pores</Text>
            {findings.pores.map(({ label, description }) => (
              <Text key={label} variant="caption">
                {label}: {description}
              </Text>
            ))}
          </Column>
        </Row>
      </Section>
      <Section title="Skin conditions">
        {findings.previousDate && (
          <Text variant="caption">Compared with your visit on {findings.previousDate}</Text>
        )}
        {findings.conditions.map((condition) => (
          <Condition key={condition.label} {...condition} />
        ))}
      </Section>
      <Section title="Close-ups" isEmpty={report.closeUps.length === 0}>
        <PhotoGrid>{report.closeUps.map(renderFigure)}</PhotoGrid>
      </Section>
      <Section title="Today’s treatment" isEmpty={treatment === '' && modalities.length === 0}>
        <Text variant="heading">{treatment}</Text>
        {modalities.map(({ label, purpose }) => (
          <Bullet key={label}>{purpose ? `${label}: ${purpose}` : label}</Bullet>
        ))}
      </Section>
      <Section title="Post-care" isEmpty={postCare.length === 0 && postCareNotes === ''}>
        {postCare.map((line) => (
          <Bullet key={line}>{line}</Bullet>
        ))}
        {postCareNotes !== '' && <Text>{postCareNotes}</Text>}
      </Section>
      <Section title="Your home routine" isEmpty={routine.length === 0}>
        {routine.flatMap(({ label, lines }) =>
          lines.map(({ name, usage }, index) => (
            <Fact key={`${label}/${index}`} label={label} value={name} detail={usage} />
          )),
        )}
      </Section>
      <Text variant="caption" style={styles.section}>
        {letterhead.footer}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  letterhead: {
    paddingBottom: spacing.md,
    borderBottomWidth: 2,
    borderBottomColor: palette.primary,
  },
  section: {
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.borderStrong,
  },
  bullet: { alignItems: 'flex-start', marginTop: -spacing.xs },
  fill: { flex: 1 },
  meter: { width: 52, height: 6 },
  faceMap: { width: 96, aspectRatio: FACE_MAP_BOX.width / FACE_MAP_BOX.height },
});
