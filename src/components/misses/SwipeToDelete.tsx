import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Glyph } from '@/components/controls/Glyph';
import { Typography } from '@/components/controls/Typography';
import { MISS_TEXT } from '@/constants/missText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SPACE } from '@/design/metrics';

interface SwipeToDeleteProps {
  readonly itemId: string;
  readonly onDelete: () => void;
  readonly children: ReactNode;
}

/** Deletes on a leftward swipe across half of the row. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // FlashList reuses a swiped-away row for another item.
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => <DeleteBackdrop />}
      onSwipeableOpen={onDelete}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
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
