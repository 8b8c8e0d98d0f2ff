import { Circle, G, Path, Rect } from 'react-native-svg';

import { Garnish, Line, Plate, SideBowl } from './drawingParts';
import { createEllipsesPath, createScatterPoints } from './scatter';

const CHAR_MARKS = createEllipsesPath(createScatterPoints(11, 23), 3, 1.8);
const SPICES = createEllipsesPath(createScatterPoints(9, 24), 1.5, 0.9);

export const plateDrawings = {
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
  curd: (
    <>
      <Circle cx={50} cy={50} r={41} fill="#B9B3AA" />
      <Circle cx={50} cy={50} r={36.5} fill="#8F8981" />
      <Line d="M20 28a38 38 0 0 1 22-15" color="#ECE8E1" width={2} />
      <Circle cx={50} cy={50} r={33} fill="#FFFDF7" />
      <Line d="M30 53c2-17 25-22 36-9 7 11-4 23-15 18" color="#EDE4D2" width={3.5} />
      <Path d={SPICES} fill="#C4502A" />
      <Garnish transform="translate(48 53) scale(0.9)" />
    </>
  ),
  idli: (
    <Plate>
      <Circle cx={50} cy={50} r={36} fill="#5C9A45" />
      <G fill="#FFFDF7" stroke="#E4DAC4" strokeWidth={1.5}>
        <Circle cx={37} cy={37} r={14} />
        <Circle cx={63} cy={39} r={14} />
        <Circle cx={37} cy={63} r={14} />
      </G>
      <SideBowl x={63} y={65} fill="#D9772B" />
    </Plate>
  ),
  dosa: (
    <Plate>
      <SideBowl x={35} y={32} fill="#FFFDF7" />
      <SideBowl x={66} y={68} fill="#D9772B" />
      <G transform="rotate(-42 50 50)">
        <Rect x={3} y={39} width={94} height={22} rx={8} fill="#E3A857" />
        <Line d="M22 46h46M34 54h44" color="#B9702C" width={3} />
      </G>
    </Plate>
  ),
  snack: (
    <Plate>
      <G strokeWidth={6} strokeLinejoin="round">
        <Path d="M22 52l15-28 17 26Z" fill="#CF8F3E" stroke="#CF8F3E" />
        <Path d="M33 74l17-29 16 29Z" fill="#E8B563" stroke="#E8B563" />
      </G>
      <Line d="M50 47l-3 26" color="#C5853A" width={1.8} />
      <SideBowl x={69} y={42} fill="#5C9A45" />
    </Plate>
  ),
  thali: (
    <Plate>
      <SideBowl x={28} y={38} fill="#F2B632" />
      <SideBowl x={50} y={26} fill="#C4502A" />
      <SideBowl x={72} y={38} fill="#8AA63F" />
      <Circle cx={38} cy={65} r={15} fill="#E3B873" />
      <Path d={CHAR_MARKS} fill="#A8692C" transform="translate(13 40) scale(0.5)" />
      <Circle cx={64} cy={64} r={14} fill="#FFFFFF" stroke="#E4DAC4" strokeWidth={1.5} />
      <Garnish transform="translate(63 66) scale(0.55)" />
    </Plate>
  ),
};
