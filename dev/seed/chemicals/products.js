// Fictitious products. Each has a sample data sheet in dev/seed/media/chemicals/.
const KEEP_FROM_FIRE =
  'P210 Brukes og lagres langt fra varme, gnister og flammer.';
const WEAR_PROTECTION = 'P280 Bruk hansker og tette vernebriller.';
const RINSE_EYES =
  'P305+P351+P338 VED SPRUT I ØYNENE: Skyll lenge med vann, og ta ut linser underveis.';
const HAND_IN_WASTE = 'P501 Rester og emballasje leveres som farlig avfall.';

export const PRODUCTS_BY_FILE_NAME = {
  'acetone.pdf': {
    product: 'Aceton',
    supplier: 'Trøndelag Kjemi AS',
    revisedOn: '2026-03-12',
    signalWord: 'danger',
    pictograms: ['GHS02', 'GHS07'],
    hStatements: [
      'H225 Væske og damp er meget brannfarlig.',
      'H319 Irriterer øynene kraftig.',
      'H336 Dampen kan gi døsighet og svimmelhet.',
    ],
    pStatements: [
      KEEP_FROM_FIRE,
      'P233 Lukk beholderen godt etter bruk.',
      WEAR_PROTECTION,
      RINSE_EYES,
      HAND_IN_WASTE,
    ],
  },
  'diesel.pdf': {
    product: 'Anleggsdiesel',
    supplier: 'Fjordenergi AS',
    revisedOn: '2025-09-02',
    signalWord: 'danger',
    pictograms: ['GHS02', 'GHS07', 'GHS08', 'GHS09'],
    hStatements: [
      'H226 Væske og damp er brannfarlig.',
      'H304 Livsfarlig om det svelges og havner i luftveiene.',
      'H315 Virker irriterende på huden.',
      'H351 Mulig kreftfremkallende.',
      'H411 Gir langvarig giftvirkning i vann.',
    ],
    pStatements: [
      KEEP_FROM_FIRE,
      'P301+P310 ETTER SVELGING: Ring Giftinformasjonen eller lege straks.',
      'P331 Brekninger må IKKE framkalles.',
    ],
  },
  'cement.pdf': {
    product: 'Støpemørtel B30',
    supplier: 'Gaula Mørtelverk AS',
    revisedOn: '2025-11-20',
    signalWord: 'danger',
    pictograms: ['GHS05', 'GHS07'],
    hStatements: [
      'H315 Virker irriterende på huden.',
      'H318 Skader øynene alvorlig.',
      'H335 Støvet kan irritere luftveiene.',
    ],
    pStatements: [WEAR_PROTECTION, RINSE_EYES],
  },
  'propane.pdf': {
    product: 'Propan',
    supplier: 'Fjordenergi AS',
    revisedOn: '2024-06-18',
    signalWord: 'danger',
    pictograms: ['GHS02', 'GHS04'],
    hStatements: [
      'H220 Gassen er ekstremt brannfarlig.',
      'H280 Gass under trykk, som kan eksplodere i varme.',
    ],
    pStatements: [KEEP_FROM_FIRE, 'P403 Lagres med god lufting.'],
  },
  'coolant.pdf': {
    product: 'Frostvæske, konsentrert',
    supplier: 'Trøndelag Kjemi AS',
    revisedOn: '2026-01-15',
    signalWord: 'warning',
    pictograms: ['GHS07', 'GHS08'],
    hStatements: [
      'H302 Helseskadelig å svelge.',
      'H373 Kan skade nyrene ved gjentatt eksponering.',
    ],
    pStatements: ['P264 Vask hendene etter bruk.', HAND_IN_WASTE],
  },
  'hydraulic-fluid.pdf': {
    product: 'Hydraulikkolje Bio 46',
    supplier: 'Fjordenergi AS',
    revisedOn: '2025-04-07',
    signalWord: '',
    pictograms: [],
    hStatements: [],
    pStatements: [],
  },
};
