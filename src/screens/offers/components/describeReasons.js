import { i18n } from '../../../i18n';
import { countDaysBetween, getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const translateReason = (key, values) => i18n.t(`offers:reasons.${key}`, values);

function describeDates(dates, { formatDateRange }) {
  const [firstDate, lastDate] = [dates[0], dates[dates.length - 1]];
  const range = formatDateRange(firstDate, lastDate);
  const isContiguous = countDaysBetween(firstDate, lastDate) + 1 === dates.length;
  return isContiguous ? range : translateReason('scatteredDates', { count: dates.length, range });
}

function describeReason({ code, name, expiresOn, dates }, format) {
  const hasExpired = code === 'certification_expiring' && expiresOn < getToday();
  return translateReason(hasExpired ? 'certification_expired' : code, {
    name: code.startsWith('certification_') ? format.formatCertificationCode(name) : name,
    date: expiresOn && format.formatDateRange(expiresOn, expiresOn),
    dates: dates && describeDates(dates, format),
  });
}

/** Returns one line for the server's ineligibility `reasons`. `format` is the result of useFormat. */
export function describeReasons(reasons, format) {
  const descriptions = reasons.map((reason) => describeReason(reason, format));
  return joinDetails(...new Set(descriptions));
}
