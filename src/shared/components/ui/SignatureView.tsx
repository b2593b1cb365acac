import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { measurePath } from '../../../domain/signatures';
import { useColors } from '../../../theme';

const STROKE_WIDTH = 2.4;

interface SignatureStrokesProps {
  /** SVG path data of M and L commands. */
  path: string;
}

export function SignatureStrokes({ path }: SignatureStrokesProps) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={useColors().text}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface SignatureViewProps extends SignatureStrokesProps {
  height?: number;
}

/** A stored signature, centred and scaled down to fit. */
export function SignatureView({ path, height = 88 }: SignatureViewProps) {
  const { t } = useTranslation();
  const bounds = measurePath(path);
  const margin = Math.max(STROKE_WIDTH, (height - bounds.height) / 2);
  const viewBox = [
    bounds.x - STROKE_WIDTH,
    bounds.y - margin,
    bounds.width + 2 * STROKE_WIDTH,
    bounds.height + 2 * margin,
  ];
  return (
    <View accessible role="img" aria-label={t('common.signature.label')}>
      <Svg width="100%" height={height} viewBox={viewBox.join(' ')}>
        <SignatureStrokes path={path} />
      </Svg>
    </View>
  );
}
