// The jsxImportSource of the preview's development build.
import { jsxDEV as createElement } from 'react/jsx-dev-runtime';
import { Text, type TextProps } from 'react-native';

export { Fragment } from 'react/jsx-dev-runtime';

/** react-native-web drops the scaling props of Text, so their limit is put in the DOM as data-max-font-scale. */
function addScaleLimit(props: TextProps) {
  const maxFontScale =
    props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  return { ...props, dataSet: { maxFontScale } };
}

export const jsxDEV: typeof createElement = (type, props, ...rest) =>
  createElement(
    type,
    type === Text ? addScaleLimit(props as TextProps) : props,
    ...rest,
  );
