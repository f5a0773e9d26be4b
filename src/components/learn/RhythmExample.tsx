import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/controls/SwitchRow';
import { Typography } from '@/components/controls/Typography';
import { useAnnouncement } from '@/components/controls/useAnnouncement';
import { HeartViewer } from '@/components/heart/HeartViewer';
import { SweepButton } from '@/components/monitor/SweepButton';
import { ScrollToTopContext } from '@/components/shell/PageScrollView';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import { explainStrip } from '@/ecg/findings/explainStrip';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import type { Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { FindingsTable } from './FindingsTable';

interface RhythmExampleProps {
  readonly strip: Strip;
}

export function RhythmExample({ strip }: RhythmExampleProps): ReactElement {
  const scrollToTop = useContext(ScrollToTopContext);
  const [areMarksShown, setAreMarksShown] = useState(true);
  const [selectedKind, setSelectedKind] = useState<FindingKind>();
  const [isSweepOpen, setIsSweepOpen] = useState(false);
  const unit = useIntervalUnit();
  const markup = markStrip(strip, unit, selectedKind);
  const why = explainStrip(strip, unit);
  const liveRegionProps = useAnnouncement(why);

  function showMarks(areShown: boolean, kind?: FindingKind): void {
    setAreMarksShown(areShown);
    setSelectedKind(kind);
    if (kind) scrollToTop();
  }

  return (
    <View>
      <HeartViewer
        strip={strip}
        markup={areMarksShown ? markup : undefined}
        isCovered={isSweepOpen}
      />
      <View style={styles.controls}>
        <SwitchRow label={LEARN_TEXT.rhythm.marks} isOn={areMarksShown} onChange={showMarks} />
        <SweepButton strip={strip} isOpen={isSweepOpen} setIsOpen={setIsSweepOpen} />
      </View>
      <Typography {...liveRegionProps} style={styles.why}>
        {why}
      </Typography>
      <FindingsTable
        strip={strip}
        selectedKind={selectedKind}
        onSelectKind={(kind) => showMarks(true, kind)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACE.xs,
  },
  why: { marginTop: SPACE.xs, marginBottom: SPACE.md },
});
