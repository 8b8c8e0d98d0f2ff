/** Units of a fixed volume. Their grams come from the ingredient's density unless it overrides them. */
export const volumeUnits = ['tsp', 'tbsp', 'cup', 'katori', 'glass'] as const;

/** Units whose grams depend on the ingredient alone. */
export const countUnits = ['piece', 'pinch', 'clove', 'inch', 'sprig', 'bunch', 'handful'] as const;

export const householdUnits = [...volumeUnits, ...countUnits] as const;

export type VolumeUnit = (typeof volumeUnits)[number];
export type HouseholdUnit = (typeof householdUnits)[number];
export type MetricUnit = 'g' | 'ml';

export interface KitchenMeasures {
  region: string;
  katoriMl: number;
}

export function getUnitMl(unit: VolumeUnit, { region, katoriMl }: KitchenMeasures): number {
  const cupMl = region === 'IN' ? 200 : 240;
  return { tsp: 5, tbsp: 15, cup: cupMl, katori: katoriMl, glass: 250 }[unit];
}

function isVolumeUnit(unit: HouseholdUnit): unit is VolumeUnit {
  return volumeUnits.some(volumeUnit => volumeUnit === unit);
}

export interface UnitWeights {
  gPerMl: number;
  unitGrams: Partial<Record<HouseholdUnit, number>>;
}

/** Returns the grams in one `unit`, or null if `weights` has no value for that count unit. */
export function getUnitGrams(
  unit: MetricUnit | HouseholdUnit,
  weights: UnitWeights,
  measures: KitchenMeasures,
): number | null {
  if (unit === 'g') {
    return 1;
  }
  if (unit === 'ml') {
    return weights.gPerMl;
  }
  const gramsByDensity = isVolumeUnit(unit) ? getUnitMl(unit, measures) * weights.gPerMl : null;
  return weights.unitGrams[unit] ?? gramsByDensity;
}
