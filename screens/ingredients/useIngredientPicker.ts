import { CommonActions, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import type { Ingredient } from '../../domain/entities/ingredient';
import { useIngredientIndex } from '../../hooks/ledger/useIngredientIndex';
import type { PickerCaller, StackRoutes } from '../../navigation/routes';

type PickListener = (ingredient: Ingredient) => void;

/**
 * Returns a function that opens Ingredient search and calls `onPick` with the choice, which comes
 * back as the route's `pickedIngredientId`. Use it once on a screen.
 */
export function useIngredientPicker(): (query: string, onPick: PickListener) => void {
  const navigation = useNavigation();
  const { name: caller, params } = useRoute<RouteProp<StackRoutes, PickerCaller>>();
  const index = useIngredientIndex();
  const listener = useRef<PickListener>(null);
  const pickedId = params?.pickedIngredientId;
  // An ingredient that was just added enters the index a moment after its ID arrives.
  const pickedIngredient = pickedId ? index.findOption(pickedId)?.ingredient : undefined;

  useEffect(() => {
    if (pickedIngredient) {
      navigation.dispatch(CommonActions.setParams({ pickedIngredientId: undefined }));
      listener.current?.(pickedIngredient);
      listener.current = null;
    }
  }, [navigation, pickedIngredient]);

  return useCallback(
    (query, onPick) => {
      listener.current = onPick;
      navigation.navigate('IngredientSearch', { caller, query });
    },
    [caller, navigation],
  );
}
