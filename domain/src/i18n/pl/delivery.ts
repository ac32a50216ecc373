export const DELIVERY_MESSAGES = {
  'delivery.myReports': 'Moje protokoły',
  'delivery.drafts': '{count, plural, one {Szkic} few {Szkice} other {Szkiców}}',
  'delivery.toSend': 'Do wysłania',
  'delivery.sentThisWeek': 'Wysłane w tym tygodniu',
  'delivery.receivedSection': 'Odebrane przez biuro',
  'delivery.yesterday': 'wczoraj',
  'delivery.showOlder': 'Pokaż starsze protokoły',
  'delivery.emptyTitle': 'Nie ma jeszcze protokołów',
  'delivery.emptyHelp': 'Otwórz zlecenie w grafiku i dotknij „Protokół”.',
  'delivery.unreadableReports':
    'Nie udało się otworzyć {count, plural, one {# protokołu} few {# protokołów} other {# protokołów}} w telefonie. Niczego nie usunięto. Uruchom ponownie lub zaktualizuj aplikację.',
  'delivery.queued': 'W kolejce.',
  'delivery.waitingOffline':
    'Protokół jest bezpieczny w telefonie i zostanie wysłany, gdy wróci zasięg.',
  'delivery.waitingOnError':
    'Protokół jest bezpieczny w telefonie i zostanie wysłany po rozwiązaniu powyższego problemu.',
  'delivery.waitingOnAppointment':
    'Protokół jest bezpieczny w telefonie. Zlecenie nie zostało przyjęte, więc otwórz je i wyślij ponownie.',
  'delivery.keepOpenForReport': 'Nie zamykaj aplikacji, dopóki biuro nie odbierze protokołu.',
  'delivery.keepOpenForPhotos': 'Nie zamykaj aplikacji, dopóki zdjęcia się nie wyślą.',
  'delivery.backgroundUpload':
    'Zdjęcia wysyłają się dalej po odłożeniu telefonu. Nie zamykaj aplikacji.',
  'delivery.received': 'Odebrany przez biuro.',
  'delivery.receipt': 'Nr {number}, {time}',
  'delivery.photosSent': 'Wysłane zdjęcia',
  'delivery.photoProgress': 'Wysłane zdjęcia: {sentCount} z {count}',
  'delivery.photosFailed': 'Nie wszystkie zdjęcia zostały wysłane.',
  'delivery.abandonPhotos': 'Pomiń je',
  'delivery.abandonTitle': 'Przerwać wysyłanie tych zdjęć?',
  'delivery.abandonHelp': 'Biuro zachowa protokół i zobaczy, że te zdjęcia nie dotrą.',
  'delivery.confirmAbandon': 'Przerwij',
  'delivery.voided': 'Biuro unieważniło ten protokół.',
  'delivery.corrected': 'Biuro poprawiło ten protokół. Zmiany widać w pliku PDF.',
};
