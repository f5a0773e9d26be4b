import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import { listLookAlikes } from '@/ecg/lookAlikes';
import type { LookAlike, RhythmDef } from '@/ecg/rhythmDef';
import { useAppStore } from '@/state/appStoreContext';

import { BulletList } from './BulletList';
import { CriteriaTable } from './CriteriaTable';
import { getLessonDetails } from './lessonDetails';
import { SourceLink } from './SourceLink';

interface RhythmNotesProps {
  readonly rhythm: RhythmDef;
}

/** The textbook part of a rhythm's page. */
export function RhythmNotes({ rhythm }: RhythmNotesProps): ReactElement {
  const titles = LEARN_TEXT.rhythm;
  const offeredRhythmIds = useAppStore((state) => state.profile.offeredRhythmIds);
  return (
    <>
      <SectionTitle>{titles.criteria}</SectionTitle>
      <CriteriaTable criteria={rhythm.criteria} />
      <NoteSection title={titles.mechanism} notes={[rhythm.mechanism]} />
      <SectionTitle>{titles.lookAlikes}</SectionTitle>
      <RowPanel>
        {listLookAlikes(rhythm.id, offeredRhythmIds).map((lookAlike) => (
          <LookAlikeRow key={lookAlike.rhythmId} {...lookAlike} />
        ))}
      </RowPanel>
      <NoteSection title={titles.mistakes} notes={rhythm.mistakes} />
      <NoteSection title={titles.caveats} notes={rhythm.caveats} />
      <NoteSection title={titles.significance} notes={[rhythm.significance]} />
      {rhythm.causes && <NoteSection title={titles.causes} notes={rhythm.causes} />}
      <SourceLink {...rhythm.source} />
    </>
  );
}

function LookAlikeRow({ rhythmId, decidingFeature }: LookAlike): ReactElement {
  const { title, href } = getLessonDetails(rhythmId);
  return (
    <NavigationRow title={title} detail={decidingFeature} onPress={() => router.navigate(href)} />
  );
}

interface NoteSectionProps {
  readonly title: string;
  readonly notes: readonly string[];
}

function NoteSection({ title, notes }: NoteSectionProps): ReactElement | null {
  const [firstNote] = notes;
  if (firstNote === undefined) return null;
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {notes.length === 1 ? <Typography>{firstNote}</Typography> : <BulletList items={notes} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
});
