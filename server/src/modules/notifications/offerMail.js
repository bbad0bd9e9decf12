import { renderMail } from './renderMail.js';

const TEMPLATES = {
  en: ({ companyName, title, deadline, link }) => ({
    subject: `Offer from ${companyName}: ${title}`,
    paragraphs: [
      `${companyName} has offered you a position: ${title}.`,
      `Answer by ${deadline}. Open this link on the phone that has Handline:`,
      link,
      'You got this email because you had not opened the offer in the app.',
    ],
  }),
  es: ({ companyName, title, deadline, link }) => ({
    subject: `Oferta de ${companyName}: ${title}`,
    paragraphs: [
      `${companyName} te ofrece un puesto: ${title}.`,
      `Plazo para responder: ${deadline}. Abre este enlace en el teléfono donde tienes Handline:`,
      link,
      'Recibes este correo porque no habías abierto la oferta en la aplicación.',
    ],
  }),
};

export function buildOfferMail(offer, link) {
  const deadline = offer.expiresAt.toLocaleString(`${offer.language}-US`, {
    weekday: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: offer.reportTimeZone ?? offer.timeZone,
    timeZoneName: 'short',
  });
  return renderMail(TEMPLATES, offer, { ...offer, deadline, link });
}
