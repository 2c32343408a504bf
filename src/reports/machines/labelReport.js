import {formatMachineCode} from '@domain/qrCodes';
import {joinTexts} from '@domain/text';
import {createQrCode} from '../blocks';

// One label for the cab door and one for a key tag or a small tool.
const LABEL_WIDTHS_MM = [90, 50];

/** @param {import('../blocks').ReportContext} context */
export function buildMachineLabelReport({t}, machine) {
  return {
    title: t('machines.label.title'),
    subtitle: machine.name,
    blocks: LABEL_WIDTHS_MM.map(widthMm =>
      createQrCode({...getMachineLabel(t, machine), widthMm}),
    ),
  };
}

/** Returns what the label shows, on paper and on screen. */
export function getMachineLabel(t, machine) {
  return {
    value: formatMachineCode(machine),
    title: machine.name,
    caption: joinTexts([machine.serial, t('machines.label.caption')], '\n'),
  };
}
