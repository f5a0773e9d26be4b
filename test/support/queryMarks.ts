import { screen, within } from '@testing-library/react-native';

/** The labels drawn on the one strip on screen that match `text`. */
export function queryMarks(text: string | RegExp) {
  const paper = screen.getByLabelText(/^ECG strip/);
  return within(paper).queryAllByText(text, { includeHiddenElements: true });
}
