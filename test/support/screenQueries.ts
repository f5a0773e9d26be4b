import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import type { Strip } from '@/ecg/strip';

/** The value above `label` in a summary's panel of figures. */
export function getFigure(label: string): string {
  let figure = screen.getAllByText(label)[0];
  while (figure.type !== 'View') figure = figure.parent;
  return figure.findAllByType('Text')[0].props.children;
}

/** The first match that is not on a covered screen or in the viewer of the next strip. */
export function findShownElement(isMatch: (element) => boolean) {
  return screen.UNSAFE_root.findAll(isMatch).find((element) => !isHiddenFromAccessibility(element));
}

/** No label or test id identifies a strip, so this reads it from the viewer's props. */
export function getDisplayedStrip(): Strip {
  return findShownElement(({ props }) => props.strip?.samples).props.strip;
}
