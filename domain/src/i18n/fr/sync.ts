export const SYNC_MESSAGES = {
  'sync.offline': 'Hors ligne',
  'sync.never': 'Pas encore synchronisé',
  'sync.last': 'Synchro : {time}',
  'sync.retry': 'Réessayer',
  'sync.retrying': 'En cours…',
  'sync.notSent': 'Pas encore envoyé.',
  'sync.failed': 'Non synchronisé.',
  'sync.notDownloaded': 'Pas encore téléchargé',
  'sync.waiting': 'En attente d’envoi',
  'sync.updateApp': 'Mettez l’application à jour.',
  'sync.updateRequiredHelp':
    'D’ici là, rien n’est envoyé ni reçu. Votre travail reste sur ce téléphone.',
  'sync.unreadableRecords': 'Le bureau a envoyé un élément que cette version ne peut pas afficher.',
  'sync.reportCount': '{count, plural, one {# rapport} other {# rapports}}',
  'sync.changeCount': '{count, plural, one {# modification} other {# modifications}}',
  'sync.draftCount': '{count, plural, one {# brouillon} other {# brouillons}}',
};
