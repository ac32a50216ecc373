export const ENTRY_MESSAGES = {
  'entry.welcome': 'Bienvenue',
  'entry.tagline': 'Vos interventions et vos rapports, avec ou sans réseau.',
  'entry.privacyPolicy': 'Politique de confidentialité',
  'entry.joinCompany': 'Rejoindre une entreprise',
  'entry.joinHelp': 'Votre responsable a le code entreprise.',
  'entry.companyCode': 'Code entreprise',
  'entry.name': 'Votre nom (facultatif)',
  'entry.nameHint': 'Visible par votre équipe et sur vos rapports',
  'entry.usernameHint': 'De 4 à 30 lettres, chiffres, points ou tirets bas',
  'entry.join': 'Rejoindre',
  'entry.haveAccount': 'J’ai déjà un compte',
  'entry.signInHelp': 'Consultez votre planning et envoyez vos rapports.',
  'entry.forgotPassword': 'Mot de passe oublié ?',
  'entry.haveCompanyCode': 'J’ai un code entreprise',
  'entry.pendingTitle': 'En attente de validation',
  'entry.pendingHelp':
    'Votre responsable doit valider ce téléphone. L’application s’ouvrira ensuite toute seule.',
  'entry.pendingManagerHelp':
    'En tant que responsable, validez vous-même ce téléphone : dans la console, sous « Team and devices ». L’application s’ouvrira ensuite toute seule.',
  'entry.retiredTitle': 'Ce téléphone n’est plus utilisé',
  'entry.retiredHelp': 'Il envoie le travail qu’il contient encore, puis se déconnecte tout seul.',
  'entry.suspended': 'Votre responsable a suspendu ce téléphone.',
  'entry.suspendedManagerHelp':
    'Ce téléphone est suspendu. En tant que responsable, vous pouvez le revalider dans la console, sous « Team and devices ».',
  'entry.licenceEnded': 'La licence de ce téléphone a expiré le {date}.',
  'entry.licenceUnpaid': 'Ce téléphone est validé, mais sa licence n’est pas encore payée.',
  'entry.licenceManagerHelp':
    'Ce téléphone n’a pas de licence payée. En tant que responsable, payez-la dans la console, sous « Licences ».',
  'entry.openConsole': 'Ouvrir la console',
  'entry.noChange': 'Rien de nouveau',
  'entry.connectToCheck': 'Il faut du réseau pour vérifier.',
  'entry.unsentWork': 'Reste à envoyer : {work}. Votre travail est conservé sur ce téléphone.',
  'entry.signedInAs': 'Session de {username} · {company}',
  'entry.accountNotNeeded': 'Plus besoin de ce compte ?',
  'entry.signedOut':
    'Votre session a été fermée. Le travail non envoyé reste sur ce téléphone jusqu’à votre reconnexion.',
  'entry.signedOutRetired':
    'Ce téléphone n’est plus utilisé pour votre compte. Tout son travail est arrivé au bureau.',
  'entry.signedOutWithDrafts':
    'Ce téléphone n’est plus utilisé pour votre compte. Il a envoyé ce qu’il pouvait, mais contient encore des rapports inachevés. Contactez votre responsable si vous en avez besoin.',
  'entry.accountDeleted': 'Votre compte ou votre entreprise a été supprimé.',
  'entry.accountDeletedWithWork':
    'Votre compte ou votre entreprise a été supprimé. Le travail resté sur ce téléphone ne peut plus être envoyé.',
  'entry.eraseWork': 'Effacer ce travail',
  'entry.eraseTitle': 'Effacer ce travail ?',
  'entry.eraseHelp':
    'Les brouillons, rapports et photos du compte supprimé seront effacés définitivement de ce téléphone.',
  'entry.erase': 'Effacer',
  'entry.erased': 'Le travail a été effacé.',
  'entry.storageErrorTitle': 'Impossible d’ouvrir vos données',
  'entry.storageErrorHelp': 'Rien n’a été supprimé. Si cela se reproduit, redémarrez le téléphone.',
};
