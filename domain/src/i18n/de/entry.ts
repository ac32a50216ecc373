export const ENTRY_MESSAGES = {
  'entry.welcome': 'Willkommen',
  'entry.tagline': 'Deine Aufträge und Berichte, mit oder ohne Empfang.',
  'entry.privacyPolicy': 'Datenschutzerklärung',
  'entry.joinCompany': 'Firma beitreten',
  'entry.joinHelp': 'Den Firmencode hat dein Chef.',
  'entry.companyCode': 'Firmencode',
  'entry.name': 'Dein Name (optional)',
  'entry.nameHint': 'Sichtbar für dein Team und auf deinen Berichten',
  'entry.usernameHint': '4 bis 30 Buchstaben, Ziffern, Punkte oder Unterstriche',
  'entry.join': 'Beitreten',
  'entry.haveAccount': 'Ich habe schon ein Konto',
  'entry.signInHelp': 'Kalender ansehen und Berichte senden.',
  'entry.forgotPassword': 'Passwort vergessen?',
  'entry.haveCompanyCode': 'Ich habe einen Firmencode',
  'entry.pendingTitle': 'Warten auf Freigabe',
  'entry.pendingHelp':
    'Dein Chef muss dieses Handy freigeben. Danach öffnet sich die App von selbst.',
  'entry.pendingManagerHelp':
    'Als Chef gibst du dieses Handy selbst frei: in der Konsole unter „Team and devices“. Danach öffnet sich die App von selbst.',
  'entry.retiredTitle': 'Handy nicht mehr in Gebrauch',
  'entry.retiredHelp':
    'Es sendet noch, was darauf gespeichert ist, und meldet sich dann selbst ab.',
  'entry.suspended': 'Dein Chef hat dieses Handy gesperrt.',
  'entry.suspendedManagerHelp':
    'Dieses Handy ist gesperrt. Als Chef kannst du es in der Konsole unter „Team and devices“ wieder freigeben.',
  'entry.licenceEnded': 'Die Lizenz für dieses Handy ist am {date} abgelaufen.',
  'entry.licenceUnpaid': 'Dieses Handy ist freigegeben, aber die Lizenz ist noch nicht bezahlt.',
  'entry.licenceManagerHelp':
    'Dieses Handy hat keine bezahlte Lizenz. Als Chef bezahlst du sie selbst: in der Konsole unter „Licences“.',
  'entry.openConsole': 'Konsole öffnen',
  'entry.noChange': 'Noch keine Änderung',
  'entry.connectToCheck': 'Zum Prüfen brauchst du Empfang.',
  'entry.unsentWork': 'Noch nicht gesendet: {work}. Deine Arbeit ist auf dem Handy sicher.',
  'entry.signedInAs': 'Angemeldet als {username} · {company}',
  'entry.accountNotNeeded': 'Konto nicht mehr nötig?',
  'entry.signedOut':
    'Du wurdest abgemeldet. Was noch nicht gesendet ist, bleibt bis zur nächsten Anmeldung auf dem Handy.',
  'entry.signedOutRetired':
    'Dieses Handy wird für dein Konto nicht mehr genutzt. Alles ist im Büro angekommen.',
  'entry.signedOutWithDrafts':
    'Dieses Handy wird für dein Konto nicht mehr genutzt. Es hat gesendet, was möglich war, enthält aber noch unfertige Berichte. Frag deinen Chef, wenn du sie brauchst.',
  'entry.accountDeleted': 'Dein Konto oder deine Firma wurde gelöscht.',
  'entry.accountDeletedWithWork':
    'Dein Konto oder deine Firma wurde gelöscht. Was noch auf dem Handy ist, kann nicht mehr gesendet werden.',
  'entry.eraseWork': 'Diese Daten löschen',
  'entry.eraseTitle': 'Diese Daten löschen?',
  'entry.eraseHelp':
    'Entwürfe, Berichte und Fotos des gelöschten Kontos werden endgültig vom Handy entfernt.',
  'entry.erase': 'Löschen',
  'entry.erased': 'Die Daten wurden gelöscht.',
  'entry.storageErrorTitle': 'Deine Daten ließen sich nicht öffnen',
  'entry.storageErrorHelp':
    'Nichts wurde gelöscht. Wenn das wieder passiert, starte das Handy neu.',
};
