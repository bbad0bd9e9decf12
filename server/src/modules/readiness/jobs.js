import { runTransaction } from '../../database/runTransaction.js';
import { resolveCertification } from '../catalog/matching.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { addCalendarDays, getCurrentDate } from './calendarDates.js';
import { EXPIRY_WARNING_DAYS } from './memberReadiness.js';

const FINAL_WARNING_DAYS = 7;

function listUnrenewedCertifications({ database }, firstDate, lastDate) {
  // A trainee entry has no match keys, so its renewal is recognized by name.
  const renewals = database('certifications as renewal').whereRaw(`
    renewal.user_id = certifications.user_id
    and coalesce(renewal.expires_on, 'infinity') > certifications.expires_on
    and (
      lower(renewal.name) = lower(certifications.name)
      or (certifications.match_keys <> '{}' and renewal.match_keys @> certifications.match_keys)
    )`);

  return database('certifications')
    .whereBetween('expiresOn', [firstDate, lastDate])
    .whereNotExists(renewals)
    .orderBy('id')
    .select('userId', 'name', 'expiresOn');
}

function buildReminder({ userId, name, expiresOn }, finalWarningDate) {
  const { code, isTrainee } = resolveCertification(name);
  const certificationCode = code && !isTrainee ? code : name;
  const warningDays = expiresOn <= finalWarningDate ? FINAL_WARNING_DAYS : EXPIRY_WARNING_DAYS;
  return {
    userId,
    event: 'certificationExpiring',
    targetId: userId,
    params: { certificationCode, expiryDate: expiresOn },
    deduplicationKey: `certification:${certificationCode}:${expiresOn}:${warningDays}`,
  };
}

/** Covers the whole warning period, so a missed run delays a reminder and does not lose it. */
async function sendCertificationReminders(outerContext) {
  const today = getCurrentDate(outerContext);
  const finalWarningDate = addCalendarDays(today, FINAL_WARNING_DAYS);
  const certifications = await listUnrenewedCertifications(
    outerContext,
    today,
    addCalendarDays(today, EXPIRY_WARNING_DAYS),
  );

  const reminders = certifications.map((row) => buildReminder(row, finalWarningDate));
  await runTransaction(outerContext, (context) => createNotifications(context, reminders));
}

export const readinessJobs = {
  // 17:00 UTC is daytime, on the same calendar date, in every North American time zone.
  sendCertificationReminders: { schedule: '0 17 * * *', run: sendCertificationReminders },
};
