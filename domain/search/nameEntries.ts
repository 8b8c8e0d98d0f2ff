import type { Catalog } from '../catalog/catalog';
import type { CatalogFood } from '../catalog/catalogFood';
import { commonLanguages, regionalLanguages } from '../catalog/foodSchema';

/** One name under which an ingredient can be found. */
export interface NameEntry {
  name: string;
  ingredientId: string;
  /** Orders equally good matches, lowest first. */
  priority: number;
}

const PRIORITIES = { name: 0, alias: 1, nonStaplePenalty: 2, regionalAlias: 4 };

export function listFoodNames({ name, aliases, isStaple, ingredient }: CatalogFood): NameEntry[] {
  const penalty = isStaple ? 0 : PRIORITIES.nonStaplePenalty;
  const toEntries = (names: string[], priority: number): NameEntry[] =>
    names.map(text => ({ name: text, ingredientId: ingredient.id, priority: priority + penalty }));
  return [
    ...toEntries([name], PRIORITIES.name),
    ...commonLanguages.flatMap(language => toEntries(aliases[language] ?? [], PRIORITIES.alias)),
    ...regionalLanguages.flatMap(language =>
      toEntries(aliases[language] ?? [], PRIORITIES.regionalAlias),
    ),
  ];
}

/** Lists each ambiguous name once per choice, so that searching for it offers them all in order. */
export function listAmbiguousNames({ foods, ambiguousNames }: Catalog): NameEntry[] {
  return ambiguousNames.flatMap(({ names, choices }) =>
    choices
      .flatMap(catalogId => foods.get(catalogId)?.ingredient.id ?? [])
      .flatMap((ingredientId, index) =>
        names.map(name => ({ name, ingredientId, priority: PRIORITIES.alias + index })),
      ),
  );
}
