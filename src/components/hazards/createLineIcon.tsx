import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Draws `pathData` on Lucide's 24 × 24 grid. `createLucideIcon` is exported only with the whole icon set. */
export function createLineIcon(pathData: string): LucideIcon {
  return forwardRef<Svg, LucideProps>(function LineIcon({ size = 24, color, strokeWidth = 2, style }, ref) {
    return (
      <Svg ref={ref} aria-hidden width={size} height={size} viewBox="0 0 24 24" style={style}>
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  });
}
