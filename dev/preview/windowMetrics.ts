import { Dimensions, type ScaledSize } from 'react-native';

let windowFontScale = 1;

/** On a desktop the app fills a phone-sized frame, which its layout must take for the window. */
function adjustMetrics(metrics: ScaledSize): void {
  const { clientWidth, clientHeight } = document.getElementById('root')!;
  Object.assign(metrics, {
    width: clientWidth,
    height: clientHeight,
    fontScale: windowFontScale,
  });
}

/** Sets the fontScale that Dimensions reports. Mounted components are not notified. */
export function setWindowFontScale(fontScale: number): void {
  windowFontScale = fontScale;
  adjustMetrics(Dimensions.get('window'));
}

adjustMetrics(Dimensions.get('window'));
// This listener is registered first, so the app's listeners receive the adjusted metrics.
Dimensions.addEventListener('change', ({ window }) => adjustMetrics(window));
