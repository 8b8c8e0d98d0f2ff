import type { PortionUnit } from '../../domain/entities/batch';
import type { HouseholdUnit } from '../../domain/units';

export type RecipeLine = [catalogId: string, quantity: number, unit: HouseholdUnit | 'g' | 'ml'];

export interface SampleRecipe {
  portionUnit: PortionUnit;
  yieldKatori: number;
  /** What each member usually takes, in member order. */
  portions: number[];
  lines: RecipeLine[];
}

const gravyLines: RecipeLine[] = [
  ['onion', 1, 'piece'],
  ['tomato', 2, 'piece'],
];

export const recipes = {
  Chai: {
    portionUnit: 'cup',
    yieldKatori: 3,
    portions: [1, 1, 0, 1],
    lines: [
      ['milk', 400, 'ml'],
      ['sugar', 5, 'tsp'],
    ],
  },
  Poha: {
    portionUnit: 'katori',
    yieldKatori: 7,
    portions: [2, 2, 1.5, 1.5],
    lines: [
      ['poha', 280, 'g'],
      ['onion', 1, 'piece'],
      ['peanuts', 50, 'g'],
      ['oil', 2, 'tbsp'],
    ],
  },
  Upma: {
    portionUnit: 'katori',
    yieldKatori: 7,
    portions: [2, 2.5, 1.5, 1],
    lines: [
      ['sooji', 280, 'g'],
      ['green-peas', 100, 'g'],
      ['ghee', 3, 'tbsp'],
    ],
  },
  'Besan chilla': {
    portionUnit: 'piece',
    yieldKatori: 9,
    portions: [2, 3, 2, 2],
    lines: [['besan', 300, 'g'], ...gravyLines, ['oil', 2, 'tbsp']],
  },
  'Dal tadka': {
    portionUnit: 'katori',
    yieldKatori: 6,
    portions: [1.5, 2, 1, 1.5],
    lines: [['toor-dal', 1, 'cup'], ...gravyLines, ['ghee', 2, 'tbsp']],
  },
  Rajma: {
    portionUnit: 'katori',
    yieldKatori: 6,
    portions: [1.5, 1.5, 1, 1],
    lines: [['rajma', 250, 'g'], ...gravyLines, ['oil', 2, 'tbsp']],
  },
  Chole: {
    portionUnit: 'katori',
    yieldKatori: 6,
    portions: [1.5, 2, 1.5, 1],
    lines: [['kabuli-chana', 250, 'g'], ...gravyLines, ['oil', 2, 'tbsp']],
  },
  'Palak paneer': {
    portionUnit: 'katori',
    yieldKatori: 5,
    portions: [1, 2, 1, 1],
    lines: [['spinach', 500, 'g'], ['paneer', 250, 'g'], ...gravyLines, ['ghee', 1, 'tbsp']],
  },
  'Aloo gobi': {
    portionUnit: 'katori',
    yieldKatori: 6,
    portions: [1.5, 1.5, 1, 1],
    lines: [
      ['potato', 400, 'g'],
      ['cauliflower', 500, 'g'],
      ['oil', 3, 'tbsp'],
    ],
  },
  'Bhindi masala': {
    portionUnit: 'katori',
    yieldKatori: 5,
    portions: [1.5, 1.5, 1, 1],
    lines: [['bhindi', 600, 'g'], ...gravyLines, ['oil', 3, 'tbsp']],
  },
  'Jeera rice': {
    portionUnit: 'katori',
    yieldKatori: 8,
    portions: [2, 3, 1.5, 1.5],
    lines: [
      ['rice', 2, 'cup'],
      ['ghee', 1, 'tbsp'],
    ],
  },
  Roti: {
    portionUnit: 'piece',
    yieldKatori: 12,
    portions: [3, 4, 3, 2],
    lines: [
      ['atta', 360, 'g'],
      ['ghee', 2, 'tsp'],
    ],
  },
} satisfies Record<string, SampleRecipe>;

export type DishName = keyof typeof recipes;
