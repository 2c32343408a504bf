import en from './en.json';
import nb from './nb.json';
import pl from './pl.json';

/** Returns the name of a machine type in every language. A type that a user typed is its own name. */
export function listTypeNames(type) {
  return Object.hasOwn(en.machines.types, type)
    ? [en, nb, pl].map(texts => texts.machines.types[type])
    : [type];
}
