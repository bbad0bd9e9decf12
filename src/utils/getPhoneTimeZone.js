export function getPhoneTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
