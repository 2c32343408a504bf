import {addDays} from '@domain/calendar';
import {shareReport} from '../support/media';
import {addPassenger, fillNewTrip} from '../support/trips';
import {captureReport, captureScreen, test} from './fixtures';

function scrollToEndOfForm(phone) {
  return phone
    .getControl('button', phone.t('trips.saveDraft'))
    .scrollIntoViewIfNeeded();
}

test('trip form and list', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.kari);
  const {t} = phone;
  await fillNewTrip(phone);
  await addPassenger(phone);
  await captureScreen(phone, 'trips-form');
  await phone.fillField(t('trips.passengerNames'), 'Per Holm');
  await phone.fillField(t('trips.purpose'), 'Befaring av stikkrenne');
  await scrollToEndOfForm(phone);
  await captureScreen(phone, 'trips-form-calculation');
  await phone.tapOption(t('trips.overnight'));
  await phone.pickDate(t('trips.return'), addDays(seed.today, 2));
  await captureScreen(phone, 'trips-form-dates');
  await phone.tapButton(t('trips.submit'));
  await captureScreen(phone, 'trips-form-error');
  await phone.pickOption(t('trips.lodging'), /^Hotel/);
  await phone.tapButton(t('trips.addSupplements'));
  await phone.fillField(t('trips.trailer'), '40');
  await phone.page.getByRole('checkbox').first().click();
  await phone.tapButton(t('trips.setMealsByDay'));
  await phone.page.getByRole('checkbox').last().click();
  await captureScreen(phone, 'trips-form-overnight');
  await phone.tapButton(t('trips.submit'));
  await captureScreen(phone, 'trips-list');
  const html = await shareReport(phone, t('trips.shareClaim'));
  await captureReport(phone, 'trips-claim', html);
  await phone.tapButton(
    new RegExp(`Hitra.*${t('trips.nightCount', {count: 2})}`),
  );
  await captureScreen(phone, 'trips-detail');
  await phone.tapButton(t('trips.repeat'));
  await phone.tapOption(t('trips.dayTrip'));
  await phone.pickDate(t('common.date'), '2024-06-03');
  await phone.tapButton(t('trips.submit'));
  await captureScreen(phone, 'trips-missing-rates', {showsToast: true});
});

test('trip approval', async ({seed, openPhone}) => {
  const phone = await openPhone(seed.people.ola);
  const {t} = phone;
  await phone.openTile(t('trips.title'));
  await phone.tapTab(t('trips.everyone'));
  await captureScreen(phone, 'trips-everyone');
  await phone.tapButton(t('common.nextMonth'));
  await captureScreen(phone, 'trips-empty');
  await phone.tapButton(new RegExp(t('trips.approvalTitle')));
  await captureScreen(phone, 'trips-approval');
  await phone.tapButton(/^Jan Kowalski/);
  await captureScreen(phone, 'trips-review');
  await phone.tapButton(t('review.reject'));
  await captureScreen(phone, 'trips-reject');
});

test('trip rates', async ({company, openPhone}) => {
  const phone = await openPhone(company.admin);
  await phone.openTile(phone.t('rates.title'));
  await captureScreen(phone, 'trips-rate-tables');
  await phone.tapButton(phone.t('rates.addYear'));
  await captureScreen(phone, 'trips-rate-table');
  await phone.setDeviceState({isOnline: false});
  await phone.tapButton(phone.t('common.save'));
  await phone.getControl('heading', phone.t('rates.title')).waitFor();
  await phone.goBack();
  await fillNewTrip(phone);
  await phone.tapButton(phone.t('trips.saveDraft'));
  await captureScreen(phone, 'trips-pending');
  await phone.goBack();
  await phone.openTile(phone.t('sync.title'));
  await captureScreen(phone, 'trips-sync-items');
});
