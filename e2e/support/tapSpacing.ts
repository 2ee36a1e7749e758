/**
 * Runs in the page. It covers the position of each click for longer than the app's double-tap
 * interval, so that Playwright waits before it clicks there again.
 */
export function installTapSpacing() {
  addEventListener(
    'click',
    ({ clientX, clientY, isTrusted }) => {
      if (!isTrusted || window.allowsDoubleTap) {
        return;
      }
      const cover = document.createElement('div');
      cover.style.cssText = `position: fixed; z-index: 99999; left: ${clientX - 25}px; top: ${clientY - 25}px; width: 50px; height: 50px`;
      document.body.append(cover);
      setTimeout(() => cover.remove(), 600);
    },
    { capture: true },
  );
}
