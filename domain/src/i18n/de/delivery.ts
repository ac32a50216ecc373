export const DELIVERY_MESSAGES = {
  'delivery.myReports': 'Meine Berichte',
  'delivery.drafts': '{count, plural, one {Entwurf} other {Entwürfe}}',
  'delivery.toSend': 'Zu senden',
  'delivery.sentThisWeek': 'Diese Woche gesendet',
  'delivery.receivedSection': 'Im Büro angekommen',
  'delivery.yesterday': 'gestern',
  'delivery.showOlder': 'Ältere Berichte anzeigen',
  'delivery.emptyTitle': 'Noch keine Berichte',
  'delivery.emptyHelp': 'Öffne einen Auftrag im Kalender und tippe auf „Bericht“.',
  'delivery.unreadableReports':
    '{count, plural, one {# Bericht auf dem Handy ließ} other {# Berichte auf dem Handy ließen}} sich nicht öffnen. Nichts wurde gelöscht. Starte die App neu oder aktualisiere sie.',
  'delivery.queued': 'Wartet aufs Senden.',
  'delivery.waitingOffline':
    'Der Bericht ist auf dem Handy sicher und wird gesendet, sobald du Empfang hast.',
  'delivery.waitingOnError':
    'Der Bericht ist auf dem Handy sicher und wird gesendet, sobald das Problem oben gelöst ist.',
  'delivery.waitingOnAppointment':
    'Der Bericht ist auf dem Handy sicher. Der Auftrag wurde nicht angenommen. Öffne ihn und sende ihn erneut.',
  'delivery.keepOpenForReport': 'Lass die App offen, bis der Bericht im Büro ist.',
  'delivery.keepOpenForPhotos': 'Lass die App offen, bis die Fotos gesendet sind.',
  'delivery.backgroundUpload':
    'Die Fotos werden weiter gesendet, wenn du das Handy wegsteckst. Wisch die App nicht weg.',
  'delivery.received': 'Im Büro angekommen.',
  'delivery.receipt': 'Nr. {number}, {time}',
  'delivery.photosSent': 'Gesendete Fotos',
  'delivery.photoProgress':
    '{sentCount} von {count, plural, one {# Foto} other {# Fotos}} gesendet',
  'delivery.photosFailed': 'Nicht alle Fotos wurden gesendet.',
  'delivery.abandonPhotos': 'Weglassen',
  'delivery.abandonTitle': 'Diese Fotos nicht mehr senden?',
  'delivery.abandonHelp': 'Das Büro behält den Bericht und sieht, dass diese Fotos nicht kommen.',
  'delivery.confirmAbandon': 'Nicht senden',
  'delivery.voided': 'Das Büro hat diesen Bericht storniert.',
  'delivery.corrected': 'Das Büro hat diesen Bericht korrigiert. Die Änderungen stehen im PDF.',
};
