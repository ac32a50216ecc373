export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Rapport d’intervention n° {number}',
  'document.visit': 'Date de passage',
  'document.author': 'Réalisé par',
  'document.pageNumber': 'Page {page} sur {count}',
  'document.signedAt': 'Signé le {date} à {time}',
  'document.missingPhotos': 'Photos non encore reçues : {count} sur {total}',
  'document.lostPhotos': 'Photos n’ayant pas pu être envoyées : {count} sur {total}',
  'document.voided': 'Annulé. {name} a retiré ce rapport le {date}. Motif : {reason}',
  'document.correctedAfterSigning':
    'Ce rapport a été corrigé après signature. Les modifications figurent à la fin.',
  'document.corrected': 'Ce rapport a été corrigé. Les modifications figurent à la fin.',
  'document.changesAfterSigning': 'Modifications après signature',
  'document.changesAfterSubmission': 'Modifications après envoi',
  'document.correction': '{time}, par {name}. Motif : {reason}',
  'document.mailSubject': 'Rapport d’intervention n° {number} – {company}',
  'document.mailBody':
    'Veuillez trouver ci-joint le rapport d’intervention n° {number} ({title}) au format PDF.',
  'document.correctedMailSubject': 'Rapport d’intervention corrigé n° {number} – {company}',
  'document.correctedMailBody':
    'Veuillez trouver ci-joint le rapport d’intervention corrigé n° {number} ({title}) au format PDF.',
  'document.originalNumber': 'Ancien numéro',
};
