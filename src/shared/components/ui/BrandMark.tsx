import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../../theme';

interface BrandMarkProps {
  width?: number;
}

/** A sun behind a panel, drawn for the header colour. */
export function BrandMark({ width = 112 }: BrandMarkProps) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={width} height={width * 0.7} viewBox="0 0 110 77">
      <Circle cx={80} cy={22} r={20} fill={colors.accent} />
      <Path
        d="M20 30H92L108 74H3Z"
        fill={colors.brandPanel}
        stroke={colors.header}
        strokeWidth={3}
      />
      <Path
        d="M44 30L38 74M68 30L73 74M11 51H100"
        stroke={colors.header}
        strokeWidth={2.5}
      />
    </Svg>
  );
}
