import { renderMail } from '../notifications/renderMail.js';

const TEMPLATES = {
  en: ({ code, lifetimeMinutes }) => ({
    subject: 'Your Handline password reset code',
    paragraphs: [
      `Your code is ${code}.`,
      `Enter it in Handline within ${lifetimeMinutes} minutes to choose a new password.`,
      "If you didn't ask for it, ignore this message. Your password has not changed.",
    ],
  }),
  es: ({ code, lifetimeMinutes }) => ({
    subject: 'Tu código para restablecer la contraseña de Handline',
    paragraphs: [
      `Tu código es ${code}.`,
      `Escríbelo en Handline antes de ${lifetimeMinutes} minutos para elegir una contraseña nueva.`,
      'Si no lo pediste, ignora este mensaje. Tu contraseña no ha cambiado.',
    ],
  }),
};

export function buildPasswordResetMail(user, code, lifetimeMinutes) {
  return renderMail(TEMPLATES, user, { code, lifetimeMinutes });
}
