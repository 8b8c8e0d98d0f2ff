import type { Batch } from './entities/batch';

/** The first kind with a matching word wins, so "aloo paratha" is bread and "curd rice" is rice. */
const KEYWORDS = [
  ['cup', 'chai tea coffee kaapi lassi chaas buttermilk juice shake milkshake चाय कॉफ़ी लस्सी छाछ'],
  ['kheer', 'kheer payasam payesh phirni sevai halwa sheera custard pudding खीर हलवा'],
  ['idli', 'idli idly appam dhokla momo इडली'],
  ['dosa', 'dosa dosai chilla cheela pesarattu डोसा'],
  ['snack', 'samosa pakora pakoda vada kachori cutlet tikki namkeen snack समोसा पकौड़ा'],
  [
    'bread',
    `roti chapati chapathi phulka paratha parantha parotta naan puri poori luchi thepla bhakri
     kulcha bhatura uttapam bread toast sandwich biscuit omelette pizza atta flour
     रोटी चपाती पराठा पूरी`,
  ],
  ['poha', 'poha pohe aval पोहा'],
  ['upma', 'upma khichdi khichri pongal dalia oat उपमा खिचड़ी दलिया'],
  ['rice', 'rice chawal bhat bhaat pulao pulav biryani चावल पुलाव बिरयानी'],
  ['dal', 'dal daal dhal dalma sambar sambhar kadhi pappu paruppu varan amti lentil दाल सांभर कढ़ी'],
  ['curd', 'curd dahi raita yogurt yoghurt दही रायता'],
  ['greens', 'palak saag spinach keerai पालक साग'],
  ['paneer', 'paneer tofu korma makhani पनीर'],
  ['chole', 'chole chhole chana chickpea usal छोले चना'],
  ['curry', 'curry rajma lobia rasam jhol kuzhambu chicken mutton fish prawn egg soup राजमा'],
  [
    'sabzi',
    `sabzi sabji subzi bhaji poriyal thoran avial bharta salad aloo potato gobi bhindi baingan
     lauki cabbage सब्ज़ी सब्जी आलू गोभी भिंडी`,
  ],
  [
    'fruit',
    `fruit banana kela apple seb mango aam orange papaya guava grape watermelon pomegranate pear
     chikoo pineapple फल केला सेब आम`,
  ],
  ['thali', 'thali meal breakfast lunch dinner थाली'],
  ['cup', 'milk doodh दूध'],
] as const;

export type DishKind = (typeof KEYWORDS)[number][0];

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
  const defaultKind = batchType === 'standalone' ? 'thali' : kindByUnit[portionUnit];
  return [dishName, ...ingredientNames].map(findKind).find(Boolean) ?? defaultKind;
}
