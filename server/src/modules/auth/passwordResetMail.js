const MAIL_BUILDERS = {
  en: (code, lifetimeMinutes) => ({
    subject: 'Your Handline password reset code',
    text: [
      `Your code is ${code}.`,
      `Enter it in Handline within ${lifetimeMinutes} minutes to choose a new password.`,
      "If you didn't ask for it, ignore this message. Your password has not changed.",
    ].join('\n\n'),
  }),
  es: (code, lifetimeMinutes) => ({
    subject: 'Tu código para restablecer la contraseña de Handline',
    text: [
      `Tu código es ${code}.`,
      `Escríbelo en Handline antes de ${lifetimeMinutes} minutos para elegir una contraseña nueva.`,
      'Si no lo pediste, ignora este mensaje. Tu contraseña no ha cambiado.',
    ].join('\n\n'),
  }),
};

export function buildPasswordResetMail({ email, language }, code, lifetimeMinutes) {
  return { to: email, ...MAIL_BUILDERS[language](code, lifetimeMinutes) };
}
