export const ENTRY_MESSAGES = {
  'entry.welcome': 'Ti diamo il benvenuto',
  'entry.tagline': 'I tuoi interventi e rapportini, anche senza campo.',
  'entry.privacyPolicy': 'Informativa sulla privacy',
  'entry.joinCompany': 'Unisciti a un’azienda',
  'entry.joinHelp': 'Chiedi il codice azienda al tuo responsabile.',
  'entry.companyCode': 'Codice azienda',
  'entry.name': 'Il tuo nome (facoltativo)',
  'entry.nameHint': 'Visibile alla squadra e sui tuoi rapportini',
  'entry.usernameHint': 'Da 4 a 30 lettere, cifre, punti o trattini bassi',
  'entry.join': 'Unisciti',
  'entry.haveAccount': 'Ho già un account',
  'entry.signInHelp': 'Consulta l’agenda e invia i tuoi rapportini.',
  'entry.forgotPassword': 'Password dimenticata?',
  'entry.haveCompanyCode': 'Ho un codice azienda',
  'entry.pendingTitle': 'In attesa di approvazione',
  'entry.pendingHelp':
    'Il tuo responsabile deve approvare questo telefono. Poi l’app si aprirà da sola.',
  'entry.pendingManagerHelp':
    'Come responsabile, approvi tu questo telefono: nella console, alla voce «Team and devices». Poi l’app si aprirà da sola.',
  'entry.retiredTitle': 'Telefono non più in uso',
  'entry.retiredHelp': 'Sta inviando il lavoro rimasto, poi uscirà da solo dall’account.',
  'entry.suspended': 'Il tuo responsabile ha sospeso questo telefono.',
  'entry.suspendedManagerHelp':
    'Questo telefono è sospeso. Come responsabile, puoi riapprovarlo nella console, alla voce «Team and devices».',
  'entry.licenceEnded': 'La licenza di questo telefono è scaduta in data {date}.',
  'entry.licenceUnpaid': 'Questo telefono è approvato, ma la licenza non è ancora stata pagata.',
  'entry.licenceManagerHelp':
    'Questo telefono non ha una licenza pagata. Come responsabile, puoi pagarla nella console, alla voce «Licences».',
  'entry.openConsole': 'Apri la console',
  'entry.noChange': 'Ancora nessuna novità',
  'entry.connectToCheck': 'Connettiti per ricontrollare.',
  'entry.unsentWork': 'Ancora da inviare: {work}. Il tuo lavoro è al sicuro sul telefono.',
  'entry.signedInAs': 'Accesso come {username} · {company}',
  'entry.accountNotNeeded': 'Questo account non ti serve più?',
  'entry.signedOut':
    'La sessione è stata chiusa. Il lavoro non inviato resta sul telefono fino al prossimo accesso.',
  'entry.signedOutRetired':
    'Questo telefono non è più in uso per il tuo account. Tutto il lavoro è arrivato in ufficio.',
  'entry.signedOutWithDrafts':
    'Questo telefono non è più in uso per il tuo account. Ha inviato il possibile, ma contiene ancora rapportini incompleti. Se ti servono, chiedi al tuo responsabile.',
  'entry.accountDeleted': 'Il tuo account o la tua azienda sono stati eliminati.',
  'entry.accountDeletedWithWork':
    'Il tuo account o la tua azienda sono stati eliminati. Il lavoro rimasto sul telefono non si può più inviare.',
  'entry.eraseWork': 'Cancella questo lavoro',
  'entry.eraseTitle': 'Cancellare questo lavoro?',
  'entry.eraseHelp':
    'Bozze, rapportini e foto dell’account eliminato saranno cancellati per sempre dal telefono.',
  'entry.erase': 'Cancella',
  'entry.erased': 'Il lavoro è stato cancellato.',
  'entry.storageErrorTitle': 'Impossibile aprire i tuoi dati',
  'entry.storageErrorHelp': 'Non è stato eliminato nulla. Se succede ancora, riavvia il telefono.',
};
