import { requireRowLimit } from './limits.js';

// Text up to a comma or semicolon outside quotation marks, as in `"Muñoz, José" <jose@…>`.
const RECIPIENT_PATTERN = /(?:"[^"]*"|[^,;])+/g;

/** A line with tabs is one row copied from a spreadsheet, so its commas separate nothing. */
function splitRecipients(line) {
  return line.includes('\t') ? [line] : (line.match(RECIPIENT_PATTERN) ?? []);
}

function parseRecipient(recipient) {
  const addresses = recipient.split(/[\s,;<>"()]+/).filter((word) => word.includes('@'));
  if (addresses.length === 0) return [{ email: recipient, name: '' }];
  if (addresses.length > 1) return addresses.map((email) => ({ email, name: '' }));

  const [email] = addresses;
  const name = recipient.slice(0, recipient.indexOf(email)).replace(/[<"]/g, '');
  return [{ email, name }];
}

/** Returns `{ rowNumber, email, name }` for each pasted address; rowNumber is its line. */
export function parseAddressList(text) {
  const entries = text.split(/\r\n|\r|\n/).flatMap((line, index) =>
    splitRecipients(line)
      .filter((recipient) => recipient.trim() !== '')
      .flatMap(parseRecipient)
      .map((entry) => ({ rowNumber: index + 1, ...entry })),
  );
  requireRowLimit(entries.length);
  return entries;
}
