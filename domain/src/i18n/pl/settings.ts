export const SETTINGS_MESSAGES = {
  'settings.title': 'Ustawienia',
  'settings.language': 'Język',
  'settings.currentLanguage': 'Język: {name}',
  'settings.systemLanguage': 'Jak w telefonie',
  'settings.notifications': 'Powiadomienia',
  'settings.notificationsOff': 'Powiadomienia są wyłączone.',
  'settings.noReminders': 'Nie dostaniesz przypomnień.',
  'settings.allow': 'Zezwól',
  'settings.openSystemSettings': 'Włącz',
  'settings.alerts': 'Zmiany w moim grafiku',
  'settings.alertsHelp': 'Gdy praca zostanie przydzielona, przełożona lub odwołana',
  'settings.reminders': 'Przypomnienia',
  'settings.remindersHelp':
    '{minutes, plural, one {# minutę} few {# minuty} other {# minut}} przed każdym zleceniem',
  'settings.leadTime': 'Wyprzedzenie przypomnienia',
  'settings.exactAlarmHelp':
    'Android może opóźniać przypomnienia, jeśli Crewdocket nie może ustawiać alarmów.',
  'settings.openAlarmSettings': 'Otwórz ustawienia alarmów',
  'settings.mapApp': 'Aplikacja do nawigacji',
  'settings.preferredMapApp': 'Preferowana aplikacja do nawigacji',
  'settings.askEveryTime': 'Pytaj za każdym razem',
  'settings.noMapApp': 'Brak aplikacji z mapami, więc „Nawiguj” kopiuje adres.',
  'settings.account': 'Konto',
  'settings.signOutTitle': 'Wylogować się?',
  'settings.signOutHelp':
    'Przypomnienia przestaną działać, a do ponownego zalogowania potrzebny będzie zasięg.',
  'settings.signOutUnsentTitle': 'Wylogować się mimo niewysłanych danych?',
  'settings.signOutUnsentHelp':
    'Do wysłania do biura: {work}. Dane zostaną w telefonie, ale wyślą się dopiero, gdy znów się tu zalogujesz.',
  'settings.signOutAnyway': 'Wyloguj mimo to',
  'settings.signOutClockWarning': 'Twój licznik nadal działa, a wylogowanie go nie zatrzyma.',
  'settings.deleteUnsentWarning': 'Do wysłania do biura: {work}. Te dane przepadną.',
  'settings.about': 'O aplikacji',
  'settings.aboutHelp':
    'Crewdocket {version}. Jeśli coś nie działa, wyślij dziennik błędów do biura. Nie zawiera on odpowiedzi, zdjęć ani haseł.',
  'settings.shareErrorLog': 'Wyślij dziennik błędów',
  'settings.errorLogTitle': 'Dziennik błędów Crewdocket',
};
