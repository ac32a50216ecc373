export const ENTRY_MESSAGES = {
  'entry.welcome': 'Witaj',
  'entry.tagline': 'Twoje zlecenia i protokoły, także bez zasięgu.',
  'entry.privacyPolicy': 'Polityka prywatności',
  'entry.joinCompany': 'Dołącz do firmy',
  'entry.joinHelp': 'Kod firmy dostaniesz od kierownika.',
  'entry.companyCode': 'Kod firmy',
  'entry.name': 'Imię i nazwisko (opcjonalnie)',
  'entry.nameHint': 'Widoczne dla ekipy i na Twoich protokołach',
  'entry.usernameHint': 'Od 4 do 30 liter, cyfr, kropek lub podkreślników',
  'entry.join': 'Dołącz',
  'entry.haveAccount': 'Mam już konto',
  'entry.signInHelp': 'Sprawdzaj grafik i wysyłaj protokoły.',
  'entry.forgotPassword': 'Nie pamiętasz hasła?',
  'entry.haveCompanyCode': 'Mam kod firmy',
  'entry.pendingTitle': 'Czeka na zatwierdzenie',
  'entry.pendingHelp': 'Kierownik musi zatwierdzić ten telefon. Potem aplikacja otworzy się sama.',
  'entry.pendingManagerHelp':
    'Jako kierownik zatwierdzasz ten telefon samodzielnie: w konsoli, w sekcji „Team and devices”. Potem aplikacja otworzy się sama.',
  'entry.retiredTitle': 'Telefon wycofany z użycia',
  'entry.retiredHelp': 'Wysyła pozostałe dane, a potem sam się wyloguje.',
  'entry.suspended': 'Kierownik zablokował ten telefon.',
  'entry.suspendedManagerHelp':
    'Ten telefon jest zablokowany. Jako kierownik możesz go ponownie zatwierdzić w konsoli, w sekcji „Team and devices”.',
  'entry.licenceEnded': 'Licencja tego telefonu wygasła {date}.',
  'entry.licenceUnpaid':
    'Ten telefon jest zatwierdzony, ale licencja nie została jeszcze opłacona.',
  'entry.licenceManagerHelp':
    'Ten telefon nie ma opłaconej licencji. Jako kierownik opłacisz ją w konsoli, w sekcji „Licences”.',
  'entry.openConsole': 'Otwórz konsolę',
  'entry.noChange': 'Na razie bez zmian',
  'entry.connectToCheck': 'Połącz się, aby sprawdzić ponownie.',
  'entry.unsentWork': 'Do wysłania: {work}. Twoje dane są bezpieczne w telefonie.',
  'entry.signedInAs': 'Zalogowano jako {username} · {company}',
  'entry.accountNotNeeded': 'Nie potrzebujesz już konta?',
  'entry.signedOut':
    'Nastąpiło wylogowanie. Niewysłane dane zostaną w telefonie do ponownego zalogowania.',
  'entry.signedOutRetired':
    'Ten telefon nie jest już używany z Twoim kontem. Wszystkie dane dotarły do biura.',
  'entry.signedOutWithDrafts':
    'Ten telefon nie jest już używany z Twoim kontem. Wysłał, co mógł, ale są w nim jeszcze niedokończone protokoły. Jeśli ich potrzebujesz, skontaktuj się z kierownikiem.',
  'entry.accountDeleted': 'Usunięto Twoje konto lub firmę.',
  'entry.accountDeletedWithWork':
    'Usunięto Twoje konto lub firmę. Danych z tego telefonu nie można już wysłać.',
  'entry.eraseWork': 'Usuń te dane',
  'entry.eraseTitle': 'Usunąć te dane?',
  'entry.eraseHelp': 'Szkice, protokoły i zdjęcia z usuniętego konta znikną z telefonu na zawsze.',
  'entry.erase': 'Usuń',
  'entry.erased': 'Dane zostały usunięte.',
  'entry.storageErrorTitle': 'Nie udało się otworzyć danych',
  'entry.storageErrorHelp':
    'Niczego nie usunięto. Jeśli to się powtórzy, uruchom telefon ponownie.',
};
