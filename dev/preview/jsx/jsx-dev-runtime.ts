// The jsxImportSource of the preview's development build.
import { jsxDEV as createElement } from 'react/jsx-dev-runtime';
import type { TextProps } from 'react-native';

export { Fragment } from 'react/jsx-dev-runtime';

/** react-native-web drops the props that limit text scaling, so the limit is put in the DOM as data-max-font-scale. */
function addScaleLimit(props: TextProps) {
  const maxFontScale =
    props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  return maxFontScale ? { ...props, dataSet: { maxFontScale } } : props;
}

export const jsxDEV: typeof createElement = (type, props, ...rest) =>
  createElement(type, addScaleLimit(props as TextProps), ...rest);
