import {listTypeNames} from '@translations/machines/typeNames';
import {joinTexts, toSearchText} from '../text';

/** The types that the app translates. A machine's `type` is one of these keys, or any text. */
const TYPES = new Map(
  Object.entries({
    excavator: {icon: 'excavator', operatorClass: 'M2'},
    wheelLoader: {icon: 'tractor-variant', operatorClass: 'M4'},
    dumper: {icon: 'dump-truck', operatorClass: 'M6'},
    dozer: {icon: 'bulldozer', operatorClass: 'M1'},
    grader: {icon: 'road-variant', operatorClass: 'M3'},
    backhoeLoader: {icon: 'tractor-variant', operatorClass: 'M5'},
    tractor: {icon: 'tractor'},
    forklift: {icon: 'forklift', operatorClass: 'T4'},
    mobileCrane: {icon: 'tow-truck', operatorClass: 'G1'},
    towerCrane: {icon: 'crane', operatorClass: 'G2'},
    lorryCrane: {icon: 'tow-truck', operatorClass: 'G8'},
    lorry: {icon: 'truck'},
    van: {icon: 'van-utility'},
    trailer: {icon: 'truck-trailer'},
    generator: {icon: 'generator-portable'},
    powerTool: {icon: 'circular-saw'},
  }),
);

export const MACHINE_TYPES = [...TYPES.keys()];

export function getMachineIcon({type}) {
  return TYPES.get(type)?.icon ?? 'engine-outline';
}

/** Returns the class that the form suggests for `type`, or undefined. */
export function getUsualOperatorClass(type) {
  return TYPES.get(type)?.operatorClass;
}

/** @param {import('i18next').TFunction} t */
export function translateMachineType(t, type) {
  return TYPES.has(type) ? t(`machines.types.${type}`) : type;
}

/** Returns the type and serial number, which tell machines of the same name apart. */
export function describeMachine(t, {type, serial}) {
  return joinTexts([translateMachineType(t, type), serial]);
}

/** Returns the key of the type that `text` names in any language, or else `text` itself. */
export function parseMachineType(text) {
  const searchText = toSearchText(text.trim());
  const isNamed = type =>
    listTypeNames(type).some(name => toSearchText(name) === searchText);
  return MACHINE_TYPES.find(isNamed) ?? text;
}
