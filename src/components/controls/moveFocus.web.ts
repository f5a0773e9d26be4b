export function moveFocus(element: HTMLElement): void {
  element.focus({ preventScroll: true });
}
