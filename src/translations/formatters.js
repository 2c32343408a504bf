import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {nb} from 'date-fns/locale/nb';
import {pl} from 'date-fns/locale/pl';
import {parseISO} from 'date-fns/parseISO';
import {countDaysBetween, getOsloDate, getOsloTime} from '@domain/calendar';
import {formatLocalizedNumber} from './numberFormat';

const DATE_LOCALES = {nb, en: enGB, pl};
const RELATIVE_DAY_KEYS = {
  '-1': 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

/** Formats minutes as `7:30`. */
export function formatDuration(minutes) {
  const magnitude = Math.abs(minutes);
  const text = `${Math.floor(magnitude / 60)}:${String(magnitude % 60).padStart(2, '0')}`;
  return minutes < 0 ? `−${text}` : text;
}

/** Formats minutes as `+7:30` or `−7:30`. */
export function formatSignedDuration(minutes) {
  return `${minutes > 0 ? '+' : ''}${formatDuration(minutes)}`;
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatLocalizedDate(i18n, date, style) {
  return format(parseISO(date), i18n.t(`dateFormats.${style}`), {
    locale: DATE_LOCALES[i18n.language],
  });
}

/** Returns the user's text for an `AppError`, a serialized one, or an error of the API. */
export function translateError(i18n, {code, values = {}}) {
  const date =
    values.date && formatLocalizedDate(i18n, values.date, 'dayMonth');
  return i18n.t([`errors.${code}`, 'errors.unknown'], {...values, date});
}

/**
 * @param {import('i18next').i18n} i18n
 * @param {string} today
 */
export function createFormatters(i18n, today) {
  const {t, language} = i18n;

  function isThisYear(date) {
    return date.slice(0, 4) === today.slice(0, 4);
  }

  /** @param {keyof typeof import('./common/en.json').dateFormats} [style] Omit for day and month, with the year unless it is this one. */
  function formatDate(date, style) {
    return formatLocalizedDate(
      i18n,
      date,
      style ?? (isThisYear(date) ? 'dayMonth' : 'full'),
    );
  }

  /** Formats a date as `today`, `yesterday`, `tomorrow`, `4 January` or, to fit a row, `28 Dec 2026`. */
  function formatRelativeDate(date) {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    return key
      ? t(key)
      : formatDate(date, isThisYear(date) ? 'dayMonth' : 'medium');
  }

  /** Formats a period as `4–10 January` or `28 Dec – 3 Jan`. */
  function formatPeriod({firstDate, lastDate}) {
    if (firstDate.slice(0, 7) === lastDate.slice(0, 7)) {
      return `${formatDate(firstDate, 'day')}–${formatDate(lastDate)}`;
    }
    const lastStyle = isThisYear(lastDate) ? 'short' : 'medium';
    return `${formatDate(firstDate, 'short')} – ${formatDate(lastDate, lastStyle)}`;
  }

  function formatInstant(instant, formatDay) {
    return t('common.dateAtTime', {
      date: formatDay(getOsloDate(instant)),
      time: getOsloTime(instant),
    });
  }

  function formatNumber(value, options) {
    return formatLocalizedNumber(language, value, options);
  }

  return {
    formatDate,
    formatRelativeDate,
    formatPeriod,
    /** Formats the date of an instant as a heading: `Today` or `4 May`. */
    formatDayTitle: instant =>
      capitalizeText(formatRelativeDate(getOsloDate(instant))),
    formatDateTime: instant =>
      formatInstant(instant, date => formatDate(date, 'full')),
    formatRelativeDateTime: instant =>
      formatInstant(instant, formatRelativeDate),
    formatNumber,
    /** Formats a number for a text field, without grouping, so that `parseDecimal` reads it back. */
    formatNumberInput: value =>
      typeof value === 'number'
        ? formatNumber(value, {useGrouping: false, maximumFractionDigits: 6})
        : '',
    formatAmount: kroner =>
      formatNumber(kroner, {
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
    formatError: error => translateError(i18n, error),
  };
}
