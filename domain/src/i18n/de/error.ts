export const ERROR_MESSAGES = {
  'error.unknown': 'Etwas ist schiefgelaufen. Versuch es noch einmal.',
  'error.connection':
    'Der Server ist nicht erreichbar. Prüfe die Verbindung und versuch es noch einmal.',
  'error.proxyLimit':
    'Der Server nimmt so große Daten nicht an (Fehler 413). Sag dem Betreiber Bescheid.',
  'error.unreadableResponse': 'Die Antwort des Servers ist nicht lesbar. Aktualisiere die App.',
  'error.serverStatus':
    'Der Server hat eine Störung (Fehler {status}). Versuch es später noch einmal.',
  'error.phoneStorage':
    'Speichern auf dem Handy nicht möglich. Gib Speicher frei und versuch es noch einmal.',
  'error.invalidInput': 'Prüfe die markierten Felder.',
  'error.malformedRequest': 'Die Anfrage ist nicht lesbar.',
  'error.invalidCode': 'Der Code ist falsch oder abgelaufen',
  'error.invalidFile': 'Die Datei ist nicht lesbar.',
  'error.invalidPhoto': 'Das Foto ist nicht lesbar.',
  'error.unauthenticated': 'Melde dich an, um weiterzumachen.',
  'error.invalidCredentials': 'Benutzername oder Passwort falsch',
  'error.wrongPassword': 'Falsches Passwort',
  'error.forbidden': 'Dieses Konto darf das nicht.',
  'error.accountDeactivated': 'Dieses Konto ist deaktiviert. Frag deinen Chef.',
  'error.lastManager':
    'Eine Firma braucht einen Chef. Lade erst einen weiteren ein oder lösche die Firma.',
  'error.deviceUnregistered': 'Dieses Handy ist noch nicht registriert.',
  'error.devicePending': 'Dein Chef muss dieses Handy freigeben.',
  'error.deviceRetired': 'Dieses Handy kann nur noch senden, was darauf gespeichert ist.',
  'error.licenceExpired': 'Lizenz abgelaufen, frag deinen Chef',
  'error.companySuspended':
    'Diese Firma ist gesperrt. Nichts wurde gelöscht. Frag den Betreiber des Servers.',
  'error.storageFull':
    'Der Speicher der Firma ist voll. Bitte den Betreiber des Servers um mehr Platz.',
  'error.photosAwaitStorage':
    'Der Speicher deiner Firma ist voll. Fotos bleiben auf dem Handy, bis wieder Platz ist.',
  'error.notFound': 'Dieser Eintrag existiert nicht oder wurde gelöscht.',
  'error.unknownRoute': 'Der Server kennt diese Adresse nicht.',
  'error.invalidJoinCode': 'Code ungültig',
  'error.conflict': 'Das ist nicht mehr möglich.',
  'error.usernameTaken': 'Benutzername schon vergeben',
  'error.staleRevision': 'Jemand anderes hat das inzwischen geändert.',
  'error.reportRequired': 'Sende vor dem Abschließen einen Bericht.',
  'error.payloadTooLarge': 'Die Anfrage ist größer als die erlaubten 1 MB.',
  'error.fileTooLarge': 'Die Datei ist größer als die erlaubten {megabytes} MB.',
  'error.updateRequired': 'Aktualisiere die App. Deine Arbeit bleibt auf dem Handy.',
  'error.tooManyAttempts': 'Zu viele Versuche. Versuch es in ein paar Minuten wieder.',
  'error.retryInMinutes':
    'Zu viele Versuche. Versuch es in {minutes, plural, one {# Minute} other {# Minuten}} wieder.',
  'error.internal': 'Auf dem Server ist etwas schiefgelaufen. Versuch es noch einmal.',
  'error.mailUnavailable': 'Der Mailserver ist nicht erreichbar.',
  'error.unavailable': 'Der Server ist nicht verfügbar. Versuch es gleich noch einmal.',
  'error.hoursOverlap': 'Diese Zeiten überschneiden sich mit „{subject}“.',
  'error.onlyOfficeCanChange': 'Diesen Auftrag kann jetzt nur noch das Büro ändern.',
  'error.officeChangedDetails': 'Das Büro hat dieselben Angaben inzwischen geändert.',
  'error.templateNeedsUpdate': 'Aktualisiere die App, um diesen Bericht auszufüllen.',
  'error.templateNotDownloaded':
    'Die Vorlage ist noch nicht auf dem Handy. Versuch es mit Empfang noch einmal.',
  'error.reportAlreadySubmitted': 'Dieser Bericht wurde schon gesendet.',
  'error.reportTooLarge': 'Ein Bericht fasst höchstens 500 kB an Angaben',
  'error.photoImportFailed':
    'Ein Foto ließ sich nicht hinzufügen. Vielleicht ist es beschädigt oder das Handy ist voll.',
  'error.photoFieldFull': 'Ein Feld fasst {max} Fotos. Die übrigen wurden nicht hinzugefügt.',
  'error.noFileViewer':
    'Keine App auf dem Handy kann diese Datei öffnen. Installiere eine passende.',
  'error.fileNotDownloaded':
    'Die Datei ist noch nicht auf dem Handy. Öffne sie, wenn du Empfang hast.',
  'error.mailRefused': 'Die E-Mail wurde abgelehnt.',
};
