import { renderMail } from '../notifications/renderMail.js';

const TEMPLATES = {
  en: ({ companyName, email }) => ({
    subject: `${companyName} invited you to their roster`,
    paragraphs: [
      `${companyName} uses Handline to send fire assignments to the people on their roster. ` +
        `Open Handline, sign in or create an account with ${email}, and accept the invite under Rosters.`,
    ],
  }),
  es: ({ companyName, email }) => ({
    subject: `${companyName} te invitó a su plantilla`,
    paragraphs: [
      `${companyName} usa Handline para enviar asignaciones a las personas de su plantilla. ` +
        `Abre Handline, inicia sesión o crea una cuenta con ${email} y acepta la invitación en Plantillas.`,
    ],
  }),
};

/** An address without an account has no language, so its mail is written in every language. */
export function buildInviteMail(invite) {
  return renderMail(TEMPLATES, invite, invite);
}
