export const DELIVERY_MESSAGES = {
  'delivery.myReports': 'Mes rapports',
  'delivery.drafts': '{count, plural, one {Brouillon} other {Brouillons}}',
  'delivery.toSend': 'À envoyer',
  'delivery.sentThisWeek': 'Envoyés cette semaine',
  'delivery.receivedSection': 'Reçus par le bureau',
  'delivery.yesterday': 'hier',
  'delivery.showOlder': 'Voir les rapports plus anciens',
  'delivery.emptyTitle': 'Pas encore de rapport',
  'delivery.emptyHelp': 'Ouvrez une intervention du planning et touchez « Rapport ».',
  'delivery.unreadableReports':
    'Impossible d’ouvrir {count, plural, one {# rapport} other {# rapports}} sur ce téléphone. Rien n’a été supprimé. Relancez l’application ou mettez-la à jour.',
  'delivery.queued': 'En attente.',
  'delivery.waitingOffline':
    'Le rapport est conservé sur ce téléphone et partira dès qu’il y aura du réseau.',
  'delivery.waitingOnError':
    'Le rapport est conservé sur ce téléphone et partira une fois le problème ci-dessus résolu.',
  'delivery.waitingOnAppointment':
    'Le rapport est conservé sur ce téléphone. Son intervention a été refusée : ouvrez-la et renvoyez-la.',
  'delivery.keepOpenForReport':
    'Gardez l’application ouverte jusqu’à ce que le bureau ait le rapport.',
  'delivery.keepOpenForPhotos': 'Gardez l’application ouverte jusqu’à l’envoi des photos.',
  'delivery.backgroundUpload':
    'L’envoi des photos continue si vous rangez le téléphone. Ne fermez pas l’application.',
  'delivery.received': 'Reçu par le bureau.',
  'delivery.receipt': 'N° {number}, {time}',
  'delivery.photosSent': 'Photos envoyées',
  'delivery.photoProgress': 'Photos envoyées : {sentCount} sur {count}',
  'delivery.photosFailed': 'Certaines photos n’ont pas été envoyées.',
  'delivery.abandonPhotos': 'Ne pas les envoyer',
  'delivery.abandonTitle': 'Arrêter l’envoi de ces photos ?',
  'delivery.abandonHelp': 'Le bureau garde le rapport et voit que ces photos n’arriveront pas.',
  'delivery.confirmAbandon': 'Arrêter l’envoi',
  'delivery.voided': 'Le bureau a annulé ce rapport.',
  'delivery.corrected': 'Le bureau a corrigé ce rapport. Son PDF montre les modifications.',
};
