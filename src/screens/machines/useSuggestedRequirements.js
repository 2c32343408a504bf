import {useState} from 'react';
import {
  getUsualOperatorClass,
  MACHINE_TYPES,
  parseMachineType,
} from '@domain/machines/machineTypes';
import {useSuggestedValue} from '@hooks/useSuggestedValue';

/**
 * Suggests the form values `operatorClass` and `requiresInspection` when `typeText` names one of
 * `MACHINE_TYPES`. Any other text, such as "Excavator 22 t", changes neither.
 */
export function useSuggestedRequirements(typeText) {
  const type = parseMachineType(typeText);
  const [lastKnownType, setLastKnownType] = useState(type);
  if (type !== lastKnownType && MACHINE_TYPES.includes(type)) {
    setLastKnownType(type);
  }
  const usualClass = getUsualOperatorClass(lastKnownType);
  useSuggestedValue('operatorClass', usualClass ?? '');
  useSuggestedValue('requiresInspection', Boolean(usualClass));
}
