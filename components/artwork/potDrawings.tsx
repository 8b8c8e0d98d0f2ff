import { Circle, Path } from 'react-native-svg';

import { Cubes, Garnish, Line, Pot } from './drawingParts';
import { createEllipsesPath, createScatterPoints } from './scatter';

const CUMIN = createEllipsesPath(createScatterPoints(16, 28), 1.6, 0.8);
const SPARSE_CUMIN = createEllipsesPath(createScatterPoints(7, 24), 1.6, 0.7);
const BEANS = createEllipsesPath(createScatterPoints(17, 27), 5, 3);
const CHICKPEAS = createEllipsesPath(createScatterPoints(24, 28), 3.9, 3.5);
const GRAINS = createEllipsesPath(createScatterPoints(70, 29), 3.8, 1.3);
const FLAKES = createEllipsesPath(createScatterPoints(46, 29), 3.8, 2);
const CRUMBS = createEllipsesPath(createScatterPoints(60, 30), 1.7, 1.4);
const PEAS = createEllipsesPath(createScatterPoints(8, 27), 2.6, 2.6);
const NUTS = createEllipsesPath(createScatterPoints(6, 24), 4, 2);

export const potDrawings = {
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
  chole: (
    <Pot fill="#9C4A1C">
      <Path d={CHICKPEAS} fill="#E2A953" />
      <Garnish transform="translate(49 54) rotate(15)" />
    </Pot>
  ),
  paneer: (
    <Pot fill="#E57A2E">
      <Cubes count={7} radius={24} colors={['#FFF3D9', '#FBE4B8']} />
      <Garnish transform="translate(44 58) rotate(-40) scale(0.8)" />
    </Pot>
  ),
  greens: (
    <Pot fill="#3F7233">
      <Path d={FLAKES} fill="#518A3F" />
      <Line d="M32 52c2-14 22-19 31-8 6 9-3 19-12 15-5-3-3-9 1-9" color="#FBF1E0" width={3} />
    </Pot>
  ),
  sabzi: (
    <Pot fill="#8AA63F">
      <Cubes count={15} radius={25} colors={['#F3C952', '#4E8035', '#F6DE96', '#DD6A2F']} />
    </Pot>
  ),
  poha: (
    <Pot fill="#E8C23F">
      <Path d={FLAKES} fill="#FBE98F" />
      <Path d={NUTS} fill="#A8502A" transform="rotate(70 50 50)" />
      <Path d={PEAS} fill="#5C9A45" />
      <Path
        d="M51 64l21-13a12.4 12.4 0 0 1-21 13Z"
        fill="#F4F7B8"
        stroke="#8FB53C"
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Pot>
  ),
  upma: (
    <Pot fill="#E6CB8F">
      <Path d={CRUMBS} fill="#F8EBC6" />
      <Path d={PEAS} fill="#5C9A45" />
      <Path d={NUTS} fill="#E57A2E" transform="rotate(150 50 50)" />
    </Pot>
  ),
  kheer: (
    <Pot fill="#FCF0D4">
      <Circle cx={50} cy={50} r={20} fill="#F9E2A8" />
      <Path d={NUTS} fill="#B9773A" />
      <Path d={SPARSE_CUMIN} fill="#7FA846" transform="rotate(110 50 50)" />
      <Line d="M43 45l6 3M52 54l6-4M46 57l2-5M56 42l-3 4" color="#D9531E" width={1.4} />
    </Pot>
  ),
};
