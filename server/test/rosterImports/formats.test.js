import { beforeAll, describe, expect, it } from 'vitest';
import { setUpServer } from '../support/setUpServer.js';
import { buildCsv, importFile, importText } from './importRequests.js';

const { createCompany } = setUpServer();

const EXPECTED_ROW = { name: 'José Muñoz', email: 'jose@example.com', status: 'new' };

let company;
beforeAll(async () => {
  company = await createCompany();
});

describe('a CSV file', () => {
  it.each([
    ['a byte order mark', '\uFEFF"Email",Name\njose@example.com,José Muñoz'],
    ['CRLF', 'Name,Email\r\nJosé Muñoz,jose@example.com\r\n'],
    ['CR', 'Name,Email\rJosé Muñoz,jose@example.com\r'],
    ['semicolons', '"Name";"Email"\n"José Muñoz";"jose@example.com"'],
    ['tabs', 'Name\tCrew\tEmail\nJosé Muñoz\t\tjose@example.com'],
    ['an E-mail heading', 'FULL NAME,E-MAIL\nJosé Muñoz,jose@example.com'],
    ['Spanish headings', 'Nombre;Correo electrónico\nJosé Muñoz;jose@example.com'],
    ['first and last names', 'Last name,First name,correo\nMuñoz,José,jose@example.com'],
    ['other columns', 'Emergency email,Name,Email\nelena@example.com,José Muñoz,jose@example.com'],
    ['a title', 'Crew email list, 2027\n\nName;Email\nJosé Muñoz;jose@example.com'],
    ['empty rows', 'Name,Email\n\n,\nJosé Muñoz,jose@example.com\n , \n'],
    ['spaces and capitals', 'Name, Email\n José\u00A0Muñoz , Jose@Example.com\u200B '],
    ['a mailto link', 'Name,Email\nJosé Muñoz,mailto:jose@example.com'],
  ])('is read with %s', async (formName, content) => {
    const { body } = await importFile(company, content).expect(200);

    expect(body.rows).toMatchObject([EXPECTED_ROW]);
  });

  it('keeps a quoted comma in a name', async () => {
    const { body } = await importFile(company, 'Name,Email\n"Muñoz, José",jose@example.com');

    expect(body.rows[0].name).toBe('Muñoz, José');
  });

  it('does not need a name column', async () => {
    const { body } = await importFile(company, 'Email\njose@example.com');

    expect(body.rows).toMatchObject([{ ...EXPECTED_ROW, name: '' }]);
  });

  it("has the spreadsheet's row numbers", async () => {
    const content = 'Roster\n\nNotes,Email\n"two\nlines",a@example.com\n\n,b@example.com';

    const { body } = await importFile(company, content);

    expect(body.rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
  });

  it.each([
    ['Windows-1252 text', Buffer.from('Name,Email\nJosé,jose@example.com', 'latin1')],
    ['UTF-16 text', Buffer.from('Name,Email\nAda,ada@example.com', 'utf16le')],
    ['a workbook', Buffer.from('504b030414000600080000002100', 'hex')],
  ])('is refused with saving advice when it is %s', async (formName, content) => {
    const { body } = await importFile(company, content).expect(415);

    expect(body.error.code).toBe('import_not_utf8');
  });

  it('names the row with an unclosed quotation mark', async () => {
    const content = 'Name,Email\nAda,a@example.com\n"Bob,b@example.com\n"Cy",c@example.com';

    const { body } = await importFile(company, content).expect(400);

    expect(body.error).toMatchObject({ code: 'import_malformed', params: { rowNumber: 3 } });
  });

  it.each([
    ['import_no_email_column', 'Name,Phone\nAda,5415550100'],
    ['import_no_email_column', ''],
    ['import_empty', 'Name,Email\n'],
  ])('is refused with %s', async (expectedCode, content) => {
    const { body } = await importFile(company, content).expect(400);

    expect(body.error.code).toBe(expectedCode);
  });

  it('is refused past 2,000 rows', async () => {
    const { body } = await importFile(company, buildCsv(2001)).expect(413);

    expect(body.error.code).toBe('import_too_many_rows');
  });

  it('is refused past 1 MB', async () => {
    const { body } = await importFile(company, Buffer.alloc(1024 * 1024 + 1, 'a')).expect(413);

    expect(body.error.code).toBe('body_too_large');
  });
});

describe('a pasted list', () => {
  it.each(['\n', ', ', ';', ' ', '\r\n\r\n'])('is split at %j', async (separator) => {
    const emails = ['a@example.com', "o'brien@example.com"];

    const { body } = await importText(company, emails.join(separator)).expect(200);

    expect(body.rows.map(({ email }) => email)).toEqual(emails);
  });

  it.each(['"Muñoz, José" <jose@example.com>', 'Muñoz, José\tjose@example.com\tCrew 2'])(
    'takes the name from %j',
    async (text) => {
      const { body } = await importText(company, text);

      expect(body.rows).toMatchObject([{ ...EXPECTED_ROW, name: 'Muñoz, José' }]);
    },
  );

  it('reports an entry without an at sign', async () => {
    const { body } = await importText(company, 'a@example.com, bob.example.com');

    expect(body.rows[1]).toMatchObject({ email: 'bob.example.com', status: 'invalid' });
  });
});
