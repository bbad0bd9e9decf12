const TEMPLATES = {
  en: ({ companyName, email }) => ({
    subject: `${companyName} invited you to their roster`,
    body:
      `${companyName} uses Handline to send fire assignments to the people on their roster. ` +
      `Open Handline, sign in or create an account with ${email}, and accept the invite under Rosters.`,
  }),
  es: ({ companyName, email }) => ({
    subject: `${companyName} te invitó a su plantilla`,
    body:
      `${companyName} usa Handline para enviar asignaciones a las personas de su plantilla. ` +
      `Abre Handline, inicia sesión o crea una cuenta con ${email} y acepta la invitación en Plantillas.`,
  }),
};

/** An address without an account has no language, so its mail is written in every language. */
export function buildInviteMail(invite) {
  const templates = invite.language ? [TEMPLATES[invite.language]] : Object.values(TEMPLATES);
  const versions = templates.map((renderTemplate) => renderTemplate(invite));
  return {
    to: invite.email,
    subject: versions[0].subject,
    text: versions.map(({ body }) => body).join('\n\n'),
  };
}
