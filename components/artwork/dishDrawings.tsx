import type { ReactElement, ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DishKind } from '../../domain/dishKind';
import { createEllipsesPath, createScatterPoints } from './scatter';

const CUMIN = createEllipsesPath(createScatterPoints(16, 28), 1.6, 0.8);
const SPARSE_CUMIN = createEllipsesPath(createScatterPoints(7, 24), 1.6, 0.7);
const BEANS = createEllipsesPath(createScatterPoints(17, 27), 5, 3);
const GRAINS = createEllipsesPath(createScatterPoints(70, 29), 3.8, 1.3);
const CHAR_MARKS = createEllipsesPath(createScatterPoints(11, 23), 3, 1.8);
const VEGETABLE_POINTS = createScatterPoints(15, 25);
const VEGETABLE_COLORS = ['#F3C952', '#4E8035', '#F6DE96', '#DD6A2F'];

function Line({ d, color, width }: { d: string; color: string; width: number }): ReactElement {
  return <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" />;
}

function Pot({ fill, children }: { fill: string; children: ReactNode }): ReactElement {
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

function Plate({ children }: { children: ReactNode }): ReactElement {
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

/** Top views on a 100 by 100 canvas. Food keeps its colours in both themes. */
export const dishDrawings: Record<DishKind | 'empty', ReactElement> = {
  empty: (
    <Pot fill="#B06C36">
      <Circle cx={50} cy={50} r={24} fill="#BD7840" />
    </Pot>
  ),
  dal: (
    <Pot fill="#F2B632">
      <Line d="M32 52c2-14 22-19 31-8 6 9-3 19-12 15" color="#DF8223" width={4} />
      <Path d={CUMIN} fill="#7A4514" />
      <Path d="M35 63c6 6 15 7 23 4-7-1-13-3-19-8Z" fill="#B5281B" />
      <Garnish transform="translate(50 50) rotate(10)" />
    </Pot>
  ),
  curry: (
    <Pot fill="#C4502A">
      <Path d={BEANS} fill="#7A2219" />
      <Line d="M36 44c6-8 20-8 26 2" color="#FBE9D0" width={2.5} />
      <Garnish transform="translate(49 56) rotate(-20)" />
    </Pot>
  ),
  rice: (
    <Pot fill="#EFE3CA">
      <Path d={GRAINS} fill="#FFFFFF" />
      <Path d={SPARSE_CUMIN} fill="#7A4514" />
      <Garnish transform="translate(49 53)" />
    </Pot>
  ),
  sabzi: (
    <Pot fill="#8AA63F">
      {VEGETABLE_POINTS.map(({ x, y, rotation }, index) => (
        <Rect
          key={index}
          x={x - 5.5}
          y={y - 5.5}
          width={11}
          height={11}
          rx={3.5}
          fill={VEGETABLE_COLORS[index % VEGETABLE_COLORS.length]}
          transform={`rotate(${rotation} ${x} ${y})`}
        />
      ))}
    </Pot>
  ),
  bread: (
    <Plate>
      <Circle cx={45} cy={46} r={29} fill="#D9AA63" />
      <Circle cx={53} cy={53} r={29} fill="#EDC98A" />
      <Path d={CHAR_MARKS} fill="#A8692C" transform="translate(3 3)" />
    </Plate>
  ),
  cup: (
    <Plate>
      <Rect x={70} y={44} width={22} height={12} rx={6} fill="#9B5B2E" />
      <Circle cx={50} cy={50} r={29} fill="#B5602F" />
      <Circle cx={50} cy={50} r={25} fill="#FBF1E0" />
      <Circle cx={50} cy={50} r={22} fill="#CE9A5F" />
      <Line d="M38 50c0-9 12-14 19-7 5 6 0 14-7 12" color="#E8C596" width={3} />
      <Line d="M28 35a27 27 0 0 1 15-11" color="#EDB982" width={1.6} />
    </Plate>
  ),
  fruit: (
    <Plate>
      <Path d="M20 52c8 15 34 20 56 5l4 3C66 84 26 82 17 55Z" fill="#F2C53D" />
      <Line d="M25 63c12 11 31 12 45 3" color="#DDA622" width={1.6} />
      <Path d="M51 30c-9-6-19 0-18 13s10 20 18 16c8 4 17-3 18-16s-9-19-18-13Z" fill="#C8392B" />
      <Line d="M39 41c0-4 2-6 5-7" color="#EE8C76" width={2.5} />
      <Line d="M51 31c0-4-1-7-3-9" color="#7A4514" width={2} />
      <Path d="M51 26c3-7 10-7 13-4-2 6-8 8-13 4Z" fill="#4C8A3F" />
    </Plate>
  ),
};
