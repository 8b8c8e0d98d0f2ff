import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { createScatterPoints } from './scatter';

export function Line({
  d,
  color,
  width,
}: {
  d: string;
  color: string;
  width: number;
}): ReactElement {
  return <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" />;
}

export function Pot({ fill, children }: { fill: string; children: ReactNode }): ReactElement {
  return (
    <>
      <G fill="none" stroke="#9B5B2E" strokeWidth={3.5}>
        <Rect x={3} y={41} width={16} height={18} rx={7} />
        <Rect x={81} y={41} width={16} height={18} rx={7} />
      </G>
      <Circle cx={50} cy={50} r={41} fill="#C98245" />
      <Circle cx={50} cy={50} r={36.5} fill="#8F4F24" />
      <Line d="M20 28a38 38 0 0 1 22-15" color="#EDB982" width={2} />
      <Circle cx={50} cy={50} r={33} fill={fill} />
      {children}
    </>
  );
}

export function Plate({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={44} fill="#D5D0C8" />
      <Circle cx={50} cy={50} r={39} fill="#ECE8E1" />
      {children}
    </>
  );
}

export function Garnish({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Path d="M0 0C3-7 10-7 13-4 11 2 5 4 0 0Z" fill="#4C8A3F" />
      <Path d="M0 0C-5-5-4-12-1-14 4-10 4-4 0 0Z" fill="#66A653" />
    </G>
  );
}

interface CubesProps {
  count: number;
  /** The radius of the disc that the cubes are spread over. */
  radius: number;
  colors: string[];
}

export function Cubes({ count, radius, colors }: CubesProps): ReactElement[] {
  return createScatterPoints(count, radius).map(({ x, y, rotation }, index) => (
    <Rect
      key={index}
      x={x - 5.5}
      y={y - 5.5}
      width={11}
      height={11}
      rx={3.5}
      fill={colors[index % colors.length]}
      transform={`rotate(${rotation} ${x} ${y})`}
    />
  ));
}

interface SideBowlProps {
  x: number;
  y: number;
  fill: string;
}

export function SideBowl({ x, y, fill }: SideBowlProps): ReactElement {
  return <Circle cx={x} cy={y} r={10} fill={fill} stroke="#B9B3AA" strokeWidth={2.5} />;
}
