import { screen } from '@testing-library/react-native';

import type { Strip } from '@/ecg/strip';

/** The value above `label` in a summary's panel of figures. */
export function getFigure(label: string): string {
  let figure = screen.getAllByText(label)[0];
  while (figure.type !== 'View') figure = figure.parent;
  return figure.findAllByType('Text')[0].props.children;
}

/** No label or test id identifies a strip, so this reads it from the viewer's props. */
export function getDisplayedStrip(): Strip {
  return screen.UNSAFE_root.findAll(({ props }) => props.strip?.samples)[0].props.strip;
}
