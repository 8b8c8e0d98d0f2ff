import type { Batch } from './entities/batch';

export type DishKind = 'dal' | 'curry' | 'rice' | 'sabzi' | 'bread' | 'cup' | 'fruit';

/** The first kind with a matching word wins, so "aloo paratha" is bread and "dal khichdi" is rice. */
const KEYWORDS: [DishKind, string][] = [
  ['cup', 'chai tea coffee kaapi lassi chaas buttermilk juice shake milkshake चाय कॉफ़ी लस्सी छाछ'],
  [
    'bread',
    `roti chapati chapathi phulka paratha parantha parotta naan puri poori luchi thepla bhakri
     kulcha bhatura dosa dosai uttapam appam idli chilla cheela dhokla bread toast sandwich biscuit
     omelette pizza atta flour रोटी चपाती पराठा पूरी डोसा इडली`,
  ],
  [
    'rice',
    `rice chawal bhat bhaat pulao pulav biryani khichdi khichri pongal poha upma dalia oat kheer
     payasam raita curd dahi चावल पुलाव बिरयानी खिचड़ी पोहा खीर दही`,
  ],
  ['dal', 'dal daal dhal dalma sambar sambhar kadhi pappu paruppu varan amti lentil दाल सांभर कढ़ी'],
  [
    'curry',
    `curry rajma chole chhole chana chickpea lobia rasam korma makhani jhol kuzhambu paneer chicken
     usal mutton fish prawn egg soup thali meal lunch dinner राजमा छोले चना पनीर`,
  ],
  [
    'sabzi',
    `sabzi sabji subzi bhaji poriyal thoran avial bharta saag salad aloo potato gobi bhindi baingan
     palak lauki cabbage सब्ज़ी सब्जी आलू गोभी भिंडी`,
  ],
  [
    'fruit',
    `fruit banana kela apple seb mango aam orange papaya guava grape watermelon pomegranate pear
     chikoo pineapple फल केला सेब आम`,
  ],
  ['cup', 'milk doodh दूध'],
];

const KEYWORD_SETS = KEYWORDS.map(([kind, words]) => ({
  kind,
  keywords: new Set(words.split(/\s+/)),
}));

function findKind(name: string): DishKind | undefined {
  const words = name.toLowerCase().split(/[\s,()/&+-]+/);
  const forms = words.flatMap(word => [word, word.replace(/s$/, ''), word.replace(/es$/, '')]);
  return KEYWORD_SETS.find(({ keywords }) => forms.some(form => keywords.has(form)))?.kind;
}

export interface DishDescription
  extends Pick<Batch, 'dishName'>, Partial<Pick<Batch, 'portionUnit' | 'batchType'>> {
  lines?: readonly { name: string; grams: number }[];
}

/** Picks a dish's drawing from its name, then its heaviest known ingredient, then its portion unit. */
export function getDishKind({
  dishName,
  lines = [],
  portionUnit = 'katori',
  batchType,
}: DishDescription): DishKind {
  const ingredientNames = [...lines].sort((a, b) => b.grams - a.grams).map(line => line.name);
  const kindByUnit = { katori: 'curry', piece: 'bread', cup: 'cup' } as const;
  const defaultKind = batchType === 'standalone' ? 'fruit' : kindByUnit[portionUnit];
  return [dishName, ...ingredientNames].map(findKind).find(Boolean) ?? defaultKind;
}
