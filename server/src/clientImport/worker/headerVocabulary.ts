/**
 * The words of column names in English, French, German, Italian, Spanish and Dutch, by meaning.
 * They are lowercase and unaccented, and a phrase is written without its spaces.
 */
const WORDS_BY_TAG = {
  name: 'name nom naam bezeichnung nominativo denominazione fullname nombrecompleto nomcomplet',
  client: 'client customer cust kunde kunden cliente clienti klant accountname',
  company: `company business organisation organization org societe entreprise raisonsociale firma
    firmen unternehmen azienda ditta ragionesociale empresa razonsocial bedrijf`,
  contact: `contact person account tenant landlord resident kontakt ansprechpartner contatto
    referente contacto`,
  firstName: 'firstname givenname forename fname first prenom vorname nome nombre voornaam',
  lastName: `lastname familyname surname lname last nomdefamille nachname familienname cognome
    apellido achternaam`,
  phone: `phone telephone tel ph mobile mob cell cellular landline contactnumber contactno portable
    fixe gsm telefon fon handy mobil festnetz rufnummer telefono cellulare movil celular telefoon
    mobiel homenumber homeno worknumber workno daytimenumber eveningnumber`,
  email: 'email emailid mail courriel messagerie postaelettronica correo correoelectronico',

  address: 'address addresses addr adresse anschrift indirizzo direccion domicilio adres',
  street: 'street streetname road rue voie strasse str via calle straat',
  houseNumber: `housenumber houseno streetnumber streetno buildingnumber hausnummer hausnr hnr civico
    huisnummer huisnr`,
  unit: `unit flat apartment apt suite floor building buildingname house housename extended
    complement zusatz adresszusatz toevoeging`,
  city: `city town posttown postaltown suburb locality village ville commune ort wohnort stadt citta
    comune localita ciudad poblacion localidad municipio plaats woonplaats`,
  state: 'state statecode county province provincecode prov region bundesland kanton provincia',
  postcode: 'postcode postalcode zip zipcode zippostalcode zippostal eircode',
  /** In the languages that write it before the city. */
  leadingPostcode: 'codepostal cp plz postleitzahl cap codicepostale codigopostal',
  country: 'country pays land paese nazione pais',
  coordinates: 'coordinates coordinate gps latlng latlon latlong coordonnees koordinaten',
  lat: 'lat latitude breitengrad latitudine latitud',
  lng: 'lng lon long longitude langengrad longitudine longitud',
  accessNotes: `note access accesscode gatecode doorcode keysafe instructions directions comment
    remarque commentaire notiz notizen bemerkung bemerkungen hinweis nota observaciones`,

  site: `site service property job location physical installation sa chantier objekt einsatz
    baustelle cantiere obra`,
  shipping: 'shipping ship delivery livraison liefer lieferung spedizione consegna envio entrega',
  work: 'work office bureau geschaftlich buro ufficio trabajo',
  home: 'home domicile privat casa abitazione',
  mailing: 'mailing postal post po',
  billing: 'billing bill invoice invoicing facturation rechnung fatturazione facturacion factuur',
  other: 'other alt alternate alternative secondary autre weitere',

  number: 'number no num nr n numero nummer',
  /** Words that leave the meaning of a column name unchanged. */
  filler: `e s main primary default preferred display full formatted value line zeile ligne to of and
    or the incl including required optional daytime evening co st d de du del di des et und`,
  /** Words that make a column something else, as in "Phone type" and "Web address". */
  exclusion: `id code ref reference type label status date title fax telefax telecopie pager ip web website url opt ext
    extension prefix suffix middle nick phonetic yomi user bank tax vat pobox shipvia by owner rep siret iva`,
} as const;

export type WordTag = keyof typeof WORDS_BY_TAG;

export const TAGS_BY_WORD = new Map(
  Object.entries(WORDS_BY_TAG).flatMap(([tag, words]) =>
    words.split(/\s+/).map((word) => [word, tag as WordTag] as const),
  ),
);
