import { createInstance } from 'i18next';
import { mapValues } from 'lodash-es';
import { languageSchema } from '../../http/schemas.js';
import { catalog } from '../catalog/catalog.js';
import { notificationEvents } from './events.js';

const LANGUAGES = languageSchema.options;

function mapLanguages(createValue) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, createValue(language)]));
}

const translator = createInstance({
  resources: mapLanguages((language) => ({
    translation: mapValues(notificationEvents, language),
  })),
  // The text is never placed in HTML.
  interpolation: { escapeValue: false },
});
await translator.init();

const titleByCode = new Map(catalog.certifications.map(({ code, title }) => [code, title]));
const dateFormats = mapLanguages(
  (language) =>
    new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric', timeZone: 'UTC' }),
);

function localizeParam(name, value, language) {
  if (value === null) return '';
  if (name.endsWith('Code')) return titleByCode.get(value)?.[language] ?? value;
  if (name.endsWith('Date')) return dateFormats[language].format(new Date(value));
  return value;
}

/** Returns the title and body of an event. `count` and `context` params select i18next variants. */
export function renderEvent({ event, params }, language) {
  const options = {
    lng: language,
    count: params.count,
    context: params.context,
    replace: mapValues(params, (value, name) => localizeParam(name, value, language)),
  };
  return {
    title: translator.t(`${event}.title`, options),
    body: translator.t(`${event}.body`, options),
  };
}

/** Converts a `notifications` row, with its user's `language`, to a Notification. */
export function renderNotification(row) {
  const { id, userId, type, event, targetId, companyId, read, createdAt } = row;
  return {
    id,
    userId,
    type,
    event,
    targetType: notificationEvents[event].targetType,
    targetId,
    companyId,
    read,
    createdAt,
    ...renderEvent(row, row.language),
  };
}
