import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/design/colors';
import { useColors } from '@/design/colorScheme';
import { ICON_SIZE } from '@/design/metrics';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  readonly name: GlyphName;
  readonly size?: keyof typeof ICON_SIZE;
  readonly color?: ColorRole;
}

/** A decorative icon. The text beside it, or its control's label, carries the meaning. */
export function Glyph({ name, size = 'md', color = 'text' }: GlyphProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={ICON_SIZE[size]} color={colors[color]} />;
}
