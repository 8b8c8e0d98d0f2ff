import type { AmbiguousName } from '../catalog/ambiguousName';
import type { Catalog } from '../catalog/catalog';
import type { CatalogFood } from '../catalog/catalogFood';
import type { Ingredient } from '../entities/ingredient';
import { createLazyValue } from '../lazyValue';
import { listAmbiguousNames, listFoodNames, type NameEntry } from './nameEntries';
import { createNameSearch, type NameSearch, searchNames } from './nameSearch';
import {
  createNameTable,
  lookUpName,
  type NameParts,
  type NameRow,
  type NameTable,
} from './nameTable';

const DEFAULT_RESULT_LIMIT = 20;
const MAX_QUERY_LENGTH = 100;

export interface IngredientOption {
  /** The user's saved row if there is one, so it carries their edits. */
  ingredient: Ingredient;
  /** Null for an ingredient that the user added manually. */
  food: CatalogFood | null;
  isOwn: boolean;
}

export type NameMeaning = { ingredientId: string } | AmbiguousName;

/** The user's own ingredients and the catalog, as one set without duplicates. */
export interface IngredientIndex {
  /** Own ingredients first. A blank query lists them in the order they were given. */
  search(query: string, limit?: number): IngredientOption[];
  findOption(ingredientId: string): IngredientOption | undefined;
  /** Throws if the catalog has no such food. */
  getCatalogOption(catalogId: string): IngredientOption & { food: CatalogFood };
  lookUpName(name: NameParts): NameRow<NameMeaning> | undefined;
}

/** The part of the index that does not change with the user's ingredients. */
export interface CatalogIndex {
  catalog: Catalog;
  foodsByIngredientId: ReadonlyMap<string, CatalogFood>;
  getSearch: () => NameSearch;
  getTable: () => NameTable<NameMeaning>;
}

function toTableEntry({ name, ingredientId }: NameEntry): [string, NameMeaning] {
  return [name, { ingredientId }];
}

export function createCatalogIndex(catalog: Catalog): CatalogIndex {
  const foods = [...catalog.foods.values()];
  const names = foods.flatMap(listFoodNames);
  const ambiguousEntries = catalog.ambiguousNames.flatMap(meaning =>
    meaning.names.map(name => [name, meaning] as const),
  );
  return {
    catalog,
    foodsByIngredientId: new Map(foods.map(food => [food.ingredient.id, food])),
    getSearch: createLazyValue(() => createNameSearch([...names, ...listAmbiguousNames(catalog)])),
    getTable: createLazyValue(() =>
      createNameTable([...names.map(toTableEntry), ...ambiguousEntries]),
    ),
  };
}

/** Builds nothing until a method needs it, so creating an index is cheap. */
export function createIngredientIndex(
  getCatalogIndex: () => CatalogIndex,
  ownIngredients: readonly Ingredient[],
): IngredientIndex {
  const ownById = new Map(
    ownIngredients.filter(({ deletedAt }) => deletedAt === null).map(row => [row.id, row]),
  );
  const ownNames = [...ownById.values()].map(({ id, name }) => ({
    name,
    ingredientId: id,
    priority: 0,
  }));
  const getOwnSearch = createLazyValue(() => createNameSearch(ownNames));
  const getOwnTable = createLazyValue(() => createNameTable(ownNames.map(toTableEntry)));

  function findOption(ingredientId: string): IngredientOption | undefined {
    const food = getCatalogIndex().foodsByIngredientId.get(ingredientId) ?? null;
    const ingredient = ownById.get(ingredientId) ?? food?.ingredient;
    return ingredient && { ingredient, food, isOwn: ownById.has(ingredientId) };
  }

  function searchIds(query: string): string[] {
    if (query.trim() === '') {
      return [...ownById.keys()];
    }
    const searches = [getOwnSearch(), getCatalogIndex().getSearch()];
    const ids = searchNames(searches, query.slice(0, MAX_QUERY_LENGTH));
    // A saved catalog food can match through its aliases alone, and is still the user's own.
    return [...ids.filter(id => ownById.has(id)), ...ids.filter(id => !ownById.has(id))];
  }

  return {
    findOption,
    search: (query, limit = DEFAULT_RESULT_LIMIT) =>
      searchIds(query)
        .slice(0, limit)
        .flatMap(id => findOption(id) ?? []),
    getCatalogOption: catalogId => {
      const food = getCatalogIndex().catalog.foods.get(catalogId);
      if (!food) {
        throw new Error(`Unknown catalogId "${catalogId}"`);
      }
      const saved = ownById.get(food.ingredient.id);
      return { ingredient: saved ?? food.ingredient, food, isOwn: saved !== undefined };
    },
    lookUpName: name => lookUpName([getOwnTable(), getCatalogIndex().getTable()], name),
  };
}
