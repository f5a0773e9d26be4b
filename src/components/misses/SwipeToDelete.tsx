import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from '@/components/controls/Glyph';
import { Typography } from '@/components/controls/Typography';
import { useFlingGuard } from '@/components/controls/useFlingGuard';
import { MISS_TEXT } from '@/constants/missText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';

interface SwipeToDeleteProps {
  readonly onDelete: () => void;
  /** The row must disable its buttons while isSwiping, because a mouse drag ends in a click. */
  readonly renderRow: (isSwiping: boolean) => ReactNode;
}

/** Deletes on a leftward swipe across half of the row. */
export function SwipeToDelete({ onDelete, renderRow }: SwipeToDeleteProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const [deleteCount, setDeleteCount] = useState(0);
  const dragTargetRef = useFlingGuard();

  function handleOpen(): void {
    onDelete();
    // FlashList reuses this row for another item, so a new key remounts it closed.
    setDeleteCount((count) => count + 1);
    setIsSwiping(false);
  }

  return (
    <View ref={dragTargetRef}>
      <Swipeable
        key={deleteCount}
        overshootRight={false}
        renderRightActions={() => <DeleteBackdrop />}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableOpen={handleOpen}
        containerStyle={styles.container}
      >
        {renderRow(isSwiping)}
      </Swipeable>
    </View>
  );
}

function DeleteBackdrop(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.crimson }]}>
      <Glyph name="trash-outline" color="onFill" />
      <Typography variant="bodyStrong" color="onFill">
        {MISS_TEXT.delete}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: CORNER.tile },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
  },
});
