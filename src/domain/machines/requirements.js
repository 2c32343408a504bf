import {assessCertificates} from '../certificates/validity';

/** Assesses a person's `certificates` against the machine's operator class. Null if it requires none. */
export function assessTraining({operatorClass}, certificates, today) {
  const matching = certificates.filter(({operatorClasses}) =>
    operatorClasses.includes(operatorClass),
  );
  return operatorClass ? assessCertificates(matching, today) : null;
}

/** Assesses the machine's own `certificates`. Null if it neither requires nor has an expert inspection. */
export function assessInspection(machine, certificates, today) {
  const inspections = certificates.filter(({isInspection}) => isInspection);
  return machine.requiresInspection || inspections.length > 0
    ? assessCertificates(inspections, today)
    : null;
}
