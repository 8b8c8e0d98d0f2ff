import { splitWords } from './spelling';

/** Words that can change which food a name means. Of two that both match, the earlier wins. */
const QUALIFIER_WORDS = {
  powder: 'powder powdered ground pisa pisi पाउडर पावडर पिसा पिसी',
  cooked: 'cooked boiled steamed canned tinned ubla uble ubli उबला उबले उबली',
  fried: 'fried tala tale तला तले तली',
  dried: 'dry dried sukha sukhi sukhe sookha sookhi सूखा सूखी सूखे सुखा सुखी सुखे ड्राई',
  paste: 'paste पेस्ट',
  seeds: 'seed seeds dana dane beej दाना दाने बीज',
  leaves: 'leaf leaves patta patte patti पत्ता पत्ते पत्ती पत्तियां पत्तियाँ',
  roasted: 'roasted toasted bhuna bhuni bhune भुना भुनी भुने रोस्टेड',
  raw: 'raw unripe uncooked kacha kachi kache kaccha kacchi kacche kachcha कच्चा कच्ची कच्चे',
  ripe: 'ripe ripened',
  whole: 'whole sabut साबुत पूरी पूरा पूरे',
  split: 'split dhuli स्प्लिट धुली',
  fresh: 'fresh taza tazi taaza ताज़ा ताज़ी ताज़े ताजा ताजी फ्रेश',
  // These matter in a few names only: beaten rice, plain flour, garam masala.
  beaten: 'beaten',
  plain: 'plain',
  tender: 'tender',
  refined: 'refined रिफाइंड',
  hot: 'hot garam गरम गर्म',
  small: 'small tiny chhota chhoti chhote chota choti chote छोटा छोटी छोटे',
  large: 'large big bada badi bade बड़ा बड़ी बड़े',
};

export type Qualifier = keyof typeof QUALIFIER_WORDS;

export const qualifiers = Object.keys(QUALIFIER_WORDS) as Qualifier[];

export const qualifierByWord = new Map(
  qualifiers.flatMap(qualifier =>
    splitWords(QUALIFIER_WORDS[qualifier]).map(word => [word, qualifier] as const),
  ),
);

const FILLER_WORDS = {
  grammar: 'a an the of and x ka ki ke wala wali hua hui hue bhar का की के वाला वाली हुआ हुई हुए भर',
  preparation: `chopped sliced diced cubed grated minced crushed mashed shredded peeled washed
    rinsed drained soaked sifted sieved slit halved quartered deseeded pitted shelled deveined
    cleaned trimmed torn whisked melted softened slivered flaked blanched crumbled pounded
    julienned juliennes scraped squeezed packed heaped heaping level leveled levelled thawed
    divided cut pureed kata kati kate barik bareek kaddukas bhigoya bheega कटा कटी कटे बारीक
    कद्दूकस कसा कसी भीगा भीगी भीगे`,
  manner: 'finely roughly thinly coarsely freshly lightly loosely tightly well very fine coarse',
  quality: `medium size sized thick thin soft firm regular pure organic homemade home made
    frozen unsalted unsweetened skinless boneless extra virgin pressed good quality any warm
    lukewarm cold chilled boiling gunguna thanda गुनगुना ठंडा मध्यम`,
  parts: `piece pieces slice slices cubes florets chunks strips rings wedges sprig sprigs stalk
    stalks stick sticks स्टिक टुकड़ा टुकड़े`,
  brands: `amul britannia nestle mdh everest tata aashirvaad saffola fortune kissan patanjali
    figaro ssp vivatta`,
  vagueAmount: `about approx approximately around generous optional few some little bit thoda
    thodi sa si थोड़ा थोड़ी थोड़े सा सी कुछ लगभग`,
};

/** Words that never change which food a name means. */
export const fillerWords = new Set(Object.values(FILLER_WORDS).flatMap(splitWords));

/** Inflections and loanwords. Each group is read as its first word. */
const SYNONYM_GROUPS = [
  'hara hari hare',
  'kala kali kale',
  'peela peeli pili',
  'mirch mirchi',
  'chana chane',
  'हरा हरी हरे',
  'काला काली काले',
  'पीला पीली पीले पिली',
  'मिर्च मिर्ची मिर्चें',
  'चना चने',
  'तेल आयल ऑयल ऑइल',
];

export const synonymByWord = new Map(
  SYNONYM_GROUPS.map(splitWords).flatMap(([first = '', ...others]) =>
    others.map(word => [word, first] as const),
  ),
);
