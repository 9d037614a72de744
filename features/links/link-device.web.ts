/** The address is cleared, so that reloading the page does not open the link again. */
export function onLinkOpened(listener: (link: string) => void) {
  listener(location.href);
  history.replaceState(null, '', '/');
  return () => {};
}
