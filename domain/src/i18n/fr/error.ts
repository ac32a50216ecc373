export const ERROR_MESSAGES = {
  'error.unknown': 'Une erreur est survenue. Réessayez.',
  'error.connection': 'Serveur injoignable. Vérifiez votre connexion et réessayez.',
  'error.proxyLimit':
    'Le serveur n’accepte pas un envoi aussi lourd (erreur 413). Prévenez son administrateur.',
  'error.unreadableResponse': 'La réponse du serveur est illisible. Mettez l’application à jour.',
  'error.serverStatus': 'Le serveur ne fonctionne pas (erreur {status}). Réessayez plus tard.',
  'error.phoneStorage':
    'Enregistrement impossible sur ce téléphone. Libérez de l’espace et réessayez.',
  'error.invalidInput': 'Vérifiez les champs signalés.',
  'error.malformedRequest': 'Cette demande est illisible.',
  'error.invalidCode': 'Ce code est incorrect ou a expiré',
  'error.invalidFile': 'Ce fichier est illisible.',
  'error.invalidPhoto': 'Cette photo est illisible.',
  'error.unauthenticated': 'Connectez-vous pour continuer.',
  'error.invalidCredentials': 'Identifiant ou mot de passe incorrect',
  'error.wrongPassword': 'Mot de passe incorrect',
  'error.forbidden': 'Ce compte n’est pas autorisé à le faire.',
  'error.accountDeactivated': 'Ce compte est désactivé. Contactez votre responsable.',
  'error.lastManager':
    'Une entreprise doit avoir un responsable. Invitez-en d’abord un autre, ou supprimez l’entreprise.',
  'error.deviceUnregistered': 'Ce téléphone n’est pas encore enregistré.',
  'error.devicePending': 'Votre responsable doit valider ce téléphone.',
  'error.deviceRetired': 'Ce téléphone peut seulement envoyer le travail qu’il contient.',
  'error.licenceExpired': 'Licence expirée, contactez votre responsable',
  'error.companySuspended':
    'Cette entreprise est suspendue. Rien n’a été supprimé. Contactez l’administrateur du serveur.',
  'error.storageFull':
    'Le stockage de l’entreprise est plein. Demandez plus d’espace à l’administrateur du serveur.',
  'error.photosAwaitStorage':
    'Le stockage de votre entreprise est plein. Les photos restent sur ce téléphone en attendant.',
  'error.notFound': 'Cet élément n’existe pas ou a été supprimé.',
  'error.unknownRoute': 'Le serveur ne connaît pas cette adresse.',
  'error.invalidJoinCode': 'Code non valide',
  'error.conflict': 'Ce n’est plus possible.',
  'error.usernameTaken': 'Identifiant déjà pris',
  'error.staleRevision': 'Quelqu’un d’autre l’a modifié entre-temps.',
  'error.reportRequired': 'Envoyez un rapport avant de terminer.',
  'error.payloadTooLarge': 'Cet envoi dépasse la limite de 1 Mo.',
  'error.fileTooLarge': 'Ce fichier dépasse la limite de {megabytes} Mo.',
  'error.updateRequired': 'Mettez l’application à jour. Votre travail reste sur ce téléphone.',
  'error.tooManyAttempts': 'Trop de tentatives. Réessayez dans quelques minutes.',
  'error.retryInMinutes':
    'Trop de tentatives. Réessayez dans {minutes, plural, one {# minute} other {# minutes}}.',
  'error.internal': 'Une erreur est survenue sur le serveur. Réessayez.',
  'error.mailUnavailable': 'Le serveur de messagerie est injoignable.',
  'error.unavailable': 'Le serveur est indisponible. Réessayez dans un instant.',
  'error.hoursOverlap': 'Ces horaires chevauchent les heures de « {subject} ».',
  'error.onlyOfficeCanChange': 'Seul le bureau peut désormais modifier cette intervention.',
  'error.officeChangedDetails': 'Le bureau a modifié les mêmes informations entre-temps.',
  'error.templateNeedsUpdate': 'Mettez l’application à jour pour remplir ce rapport.',
  'error.templateNotDownloaded':
    'Le modèle de rapport n’est pas encore sur ce téléphone. Réessayez avec du réseau.',
  'error.reportAlreadySubmitted': 'Ce rapport a déjà été envoyé.',
  'error.reportTooLarge': 'Un rapport contient au plus 500 ko de réponses',
  'error.photoImportFailed':
    'Une photo n’a pas pu être ajoutée. Elle est peut-être abîmée, ou le téléphone est plein.',
  'error.photoFieldFull': 'Un champ accepte {max} photos. Les autres n’ont pas été ajoutées.',
  'error.noFileViewer':
    'Aucune application ne peut ouvrir ce fichier. Installez-en une qui lit ce format.',
  'error.fileNotDownloaded':
    'Ce fichier n’est pas encore sur ce téléphone. Rouvrez-le quand vous aurez du réseau.',
  'error.mailRefused': 'L’e-mail a été refusé.',
};
