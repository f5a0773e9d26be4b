import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/controls/Typography';

export interface HeadlineProps {
  /** A real fact, set in small capitals above the title. */
  readonly overline: string;
  readonly title: string;
}

export function Headline({ overline, title }: HeadlineProps): ReactElement {
  return (
    <View>
      <Typography variant="overline" color="muted">
        {overline}
      </Typography>
      <Typography variant="display" headingLevel={1}>
        {title}
      </Typography>
    </View>
  );
}
