import type { ComponentProps, ReactElement } from 'react';

import type { PortionUnit } from '../domain/entities/batch';
import { limits } from '../domain/limits';
import { getPortionStep } from '../domain/meals/usualPortions';
import { Stepper } from './Stepper';

interface PortionStepperProps extends Omit<
  ComponentProps<typeof Stepper>,
  'step' | 'max' | 'inputMode'
> {
  unit: PortionUnit;
}

/** It goes past a batch's remainder, so that the form can offer to correct the yield. */
export function PortionStepper({ unit, ...stepperProps }: PortionStepperProps): ReactElement {
  return (
    <Stepper
      {...stepperProps}
      step={getPortionStep(unit)}
      max={limits.yieldKatori}
      inputMode="decimal"
    />
  );
}
