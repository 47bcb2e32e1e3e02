import { foldText } from './foldText.js';
import { ImportFileError } from './problems.js';

// Headers as `foldHeader` returns them, separated by commas.
const HEADERS_BY_FIELD = {
  fullName:
    'fullname, membername, nomcomplet, nomprenom, prenomnom, nommembre, nomadherent, firstlastname',
  firstName: 'firstname, givenname, forename, prenom',
  lastName: 'lastname, surname, familyname, nomfamille',
  // "Nom" is the family name beside a first name column, and else the full name.
  name: 'name, nom',
  email:
    'email, mail, emailaddress, courriel, mel, adresseemail, adressemail, adressecourriel, adresseelectronique',
  phone:
    'phone, phonenumber, telephone, telephonenumber, tel, mobile, mobilephone, mobilenumber, portable, telephoneportable, numbertelephone, numbertel',
  country: 'country, countrycode, pays, codepays, paysresidence',
  city: 'city, town, ville, commune, localite',
  memberNumber:
    'membernumber, membershipnumber, memberid, cardnumber, numbermembre, numberadherent, numberadhesion, numbercarte, matricule',
  legacyMemberNumber:
    'legacymembernumber, oldmembernumber, formermembernumber, anciennumber, anciennumbermembre, anciennumberadherent',
  plan: 'plan, membershipplan, membershiptype, formule, formuleadhesion, typeadhesion, tarif',
  startDate:
    'startdate, start, validfrom, membershipstart, membershipstartdate, datedebut, debut, debutadhesion, datedebutadhesion, debutvalidite',
  endDate:
    'enddate, end, validuntil, expiry, expirydate, expires, expirationdate, expiration, membershipend, membershipenddate, dateexpiry, valablejusquau, validejusquau, datefin, fin, finadhesion, datefinadhesion, finvalidite, datefinvalidite, dateexpiration, echeance, dateecheance',
  language: 'language, langue',
};

export const FIELDS = Object.keys(HEADERS_BY_FIELD);

const FIELD_BY_HEADER = new Map(
  Object.entries(HEADERS_BY_FIELD).flatMap(([field, headers]) =>
    headers.split(', ').map(header => [header, field]),
  ),
);

function foldHeader(header) {
  return foldText(header.replace(/\([^()]*\)/g, '').replace('#', ' number '))
    .replace(/\b(d|de|du|l|la|et|and|of)\b/g, '')
    .replace(/\b(n|no|num|numero)\b/g, 'number')
    .replace(/\b(nom|prenom)s\b/g, '$1')
    .replaceAll(' ', '');
}

const findField = header => FIELD_BY_HEADER.get(foldHeader(header));

export const countKnownHeaders = cells => cells.filter(findField).length;

function findFields(headers) {
  const fields = headers.map(findField);
  const nameField =
    fields.includes('firstName') || fields.includes('fullName')
      ? 'lastName'
      : 'fullName';
  return fields.map(field => (field === 'name' ? nameField : field));
}

/**
 * Maps the header row to `{ indexByField, columnCount, ignoredColumns }`, or
 * throws when a column is repeated or a required one is missing.
 */
export function mapColumns({ line, cells }) {
  const headers = cells.map(cell => cell.trim());
  const fields = findFields(headers);
  const indexByField = {};
  fields.forEach((field, index) => {
    if (field in indexByField) {
      const value = `${headers[indexByField[field]]}, ${headers[index]}`;
      throw new ImportFileError(
        'duplicate_column',
        `Line ${line} has two columns for ${field}: ${value}`,
        { line, value },
      );
    }
    if (field) {
      indexByField[field] = index;
    }
  });
  if (!fields.includes('fullName') && !fields.includes('lastName')) {
    throw new ImportFileError(
      'missing_name_column',
      `Line ${line} has no full_name column`,
      { line },
    );
  }
  if (!fields.includes('startDate') && !fields.includes('endDate')) {
    throw new ImportFileError(
      'missing_date_column',
      `Line ${line} has no start_date or end_date column`,
      { line },
    );
  }
  return {
    indexByField,
    columnCount: headers.length,
    ignoredColumns: headers.filter((header, index) => header && !fields[index]),
  };
}
