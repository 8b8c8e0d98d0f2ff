import Amphora from 'lucide-react-native/icons/amphora';
import Apple from 'lucide-react-native/icons/apple';
import Bean from 'lucide-react-native/icons/bean';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cookie from 'lucide-react-native/icons/cookie';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Pencil from 'lucide-react-native/icons/pencil';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';

import type { IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { FoodGroup } from '../../domain/catalog/foodSchema';

const GROUP_ICONS: Record<FoodGroup, IconGlyph> = {
  pulses: Bean,
  grains: Wheat,
  flours: Wheat,
  vegetables: Carrot,
  greens: LeafyGreen,
  herbs: Leaf,
  spices: Flame,
  fruits: Apple,
  nuts: Nut,
  dairy: Milk,
  oils: Droplet,
  eggs: Egg,
  meat: Drumstick,
  fish: Fish,
  sweeteners: Candy,
  condiments: Amphora,
  breads: Sandwich,
  dishes: Soup,
  snacks: Cookie,
  drinks: CupSoda,
};

/** `group` is undefined for an ingredient that the user added manually. */
export function FoodIcon({ group }: { group: FoodGroup | undefined }): ReactElement {
  return <IconTile icon={group ? GROUP_ICONS[group] : Pencil} tone="primary" size="regular" />;
}
