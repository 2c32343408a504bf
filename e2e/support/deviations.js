/** Saves a hazard through the API as the user of `session`, with `fields` over the defaults. */
export function saveDeviation(session, fields) {
  return session.saveRecord('deviation', {
    type: 'hazard',
    title: 'Loose guard rail',
    ...fields,
  });
}

/** Opens a deviation from the list on the Safety tab. */
export async function openDeviation(phone, title, status = 'open') {
  await phone.tapTab(phone.t('safety.title'));
  await selectStatus(phone, status);
  await phone.tapButton(new RegExp(`^${title}`));
}

export function selectStatus(phone, status) {
  const label = phone.t(`deviations.statusFilters.${status}`);
  return phone.tapOption(new RegExp(`^${label}`));
}

/** Counts the thumbnails on the current screen whose image has been decoded. */
export function countDisplayedPhotos({page}) {
  return page
    .getByRole('button', {name: /^Photo \d+ of/})
    .locator('img')
    .evaluateAll(images => images.filter(image => image.naturalWidth).length);
}
