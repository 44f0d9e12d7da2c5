import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

interface AppMarkProps {
  size: number;
  color: string;
}

/** The open ring and euro sign of the app's icon, as in assets/icon/mark.svg. */
export const AppMark = ({ size, color }: AppMarkProps): ReactElement => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
    <G fill="none" stroke={color} strokeLinecap="round">
      <Path d="M21.23 9A9.7 9.7 0 1 1 13.01 2.35" strokeWidth={2.6} />
      <Path d="M15.6 15.56A4.3 4.3 0 1 1 15.6 8.44" strokeWidth={1.7} />
      <Path d="M7.5 10.85H13M7.5 13.15H12.4" strokeWidth={1.3} />
    </G>
  </Svg>
);
