import { Dimensions, type ScaledSize } from 'react-native';

/** On a desktop the app fills a phone-sized frame, which its layout must take for the window. */
function applyFrameSize(size: ScaledSize): void {
  const { clientWidth, clientHeight } = document.getElementById('root')!;
  Object.assign(size, { width: clientWidth, height: clientHeight });
}

applyFrameSize(Dimensions.get('window'));
// This listener is registered first, so the app's listeners receive the adjusted size.
Dimensions.addEventListener('change', ({ window }) => applyFrameSize(window));
