export const DOCUMENT_MESSAGES = {
  'document.reportName': 'Relatório de serviço n.º {number}',
  'document.visit': 'Visita',
  'document.author': 'Executado por',
  'document.pageNumber': 'Página {page} de {count}',
  'document.signedAt': 'Assinado em {date} às {time}',
  'document.missingPhotos': 'Fotos ainda não recebidas: {count} de {total}',
  'document.lostPhotos': 'Fotos que não foi possível enviar: {count} de {total}',
  'document.voided': 'Anulado. {name} retirou este relatório em {date}. Motivo: {reason}',
  'document.correctedAfterSigning':
    'Este relatório foi corrigido após a assinatura. As alterações constam no final.',
  'document.corrected': 'Este relatório foi corrigido. As alterações constam no final.',
  'document.changesAfterSigning': 'Alterações após a assinatura',
  'document.changesAfterSubmission': 'Alterações após o envio',
  'document.correction': '{time}, por {name}. Motivo: {reason}',
  'document.mailSubject': 'Relatório de serviço n.º {number} – {company}',
  'document.mailBody': 'Segue em anexo o relatório de serviço n.º {number} ({title}) em PDF.',
  'document.correctedMailSubject': 'Relatório de serviço corrigido n.º {number} – {company}',
  'document.correctedMailBody':
    'Segue em anexo o relatório de serviço corrigido n.º {number} ({title}) em PDF.',
  'document.originalNumber': 'Número anterior',
};
