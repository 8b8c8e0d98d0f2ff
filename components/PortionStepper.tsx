import type { ReactElement } from 'react';

import type { PortionUnit } from '../domain/entities/batch';
import { limits } from '../domain/limits';
import { getPortionStep } from '../domain/usualPortions';
import { Stepper } from './Stepper';

interface PortionStepperProps {
  label: string;
  unit: PortionUnit;
  value: number | null;
  min: number;
  onChange: (value: number | null) => void;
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
