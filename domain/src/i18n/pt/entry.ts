export const ENTRY_MESSAGES = {
  'entry.welcome': 'Boas-vindas',
  'entry.tagline': 'Os seus serviços e relatórios, com ou sem rede.',
  'entry.privacyPolicy': 'Política de privacidade',
  'entry.joinCompany': 'Aderir a uma empresa',
  'entry.joinHelp': 'O seu responsável tem o código da empresa.',
  'entry.companyCode': 'Código da empresa',
  'entry.name': 'O seu nome (opcional)',
  'entry.nameHint': 'Visível para a equipa e nos seus relatórios',
  'entry.usernameHint': '4 a 30 letras, números, pontos ou traços inferiores',
  'entry.join': 'Aderir',
  'entry.haveAccount': 'Já tenho conta',
  'entry.signInHelp': 'Consulte a agenda e envie os seus relatórios.',
  'entry.forgotPassword': 'Esqueceu-se da palavra-passe?',
  'entry.haveCompanyCode': 'Tenho um código de empresa',
  'entry.pendingTitle': 'A aguardar aprovação',
  'entry.pendingHelp':
    'O seu responsável tem de aprovar este telemóvel. Depois, a app abre sozinha.',
  'entry.pendingManagerHelp':
    'Como responsável, pode aprovar este telemóvel na consola, em «Team and devices». Depois, a app abre sozinha.',
  'entry.retiredTitle': 'Telemóvel fora de uso',
  'entry.retiredHelp': 'Está a enviar o trabalho que ainda tem e depois termina a sessão.',
  'entry.suspended': 'O seu responsável suspendeu este telemóvel.',
  'entry.suspendedManagerHelp':
    'Este telemóvel está suspenso. Como responsável, pode voltar a aprová-lo na consola, em «Team and devices».',
  'entry.licenceEnded': 'A licença deste telemóvel expirou a {date}.',
  'entry.licenceUnpaid': 'Este telemóvel está aprovado, mas a licença ainda não foi paga.',
  'entry.licenceManagerHelp':
    'Este telemóvel não tem licença paga. Como responsável, pode pagá-la na consola, em «Licences».',
  'entry.openConsole': 'Abrir a consola',
  'entry.noChange': 'Ainda sem alterações',
  'entry.connectToCheck': 'Precisa de rede para verificar.',
  'entry.unsentWork': 'Por enviar: {work}. O seu trabalho está seguro no telemóvel.',
  'entry.signedInAs': 'Sessão de {username} · {company}',
  'entry.accountNotNeeded': 'Já não precisa desta conta?',
  'entry.signedOut':
    'A sua sessão terminou. O trabalho por enviar fica no telemóvel até voltar a iniciar sessão.',
  'entry.signedOutRetired':
    'Este telemóvel já não é usado com a sua conta. Todo o trabalho chegou ao escritório.',
  'entry.signedOutWithDrafts':
    'Este telemóvel já não é usado com a sua conta. Enviou o que pôde, mas ainda tem relatórios por terminar. Se precisar deles, fale com o seu responsável.',
  'entry.accountDeleted': 'A sua conta ou a sua empresa foi eliminada.',
  'entry.accountDeletedWithWork':
    'A sua conta ou a sua empresa foi eliminada. O trabalho que ficou no telemóvel já não pode ser enviado.',
  'entry.eraseWork': 'Apagar este trabalho',
  'entry.eraseTitle': 'Apagar este trabalho?',
  'entry.eraseHelp':
    'Os rascunhos, relatórios e fotos da conta eliminada são apagados do telemóvel para sempre.',
  'entry.erase': 'Apagar',
  'entry.erased': 'O trabalho foi apagado.',
  'entry.storageErrorTitle': 'Não foi possível abrir os seus dados',
  'entry.storageErrorHelp': 'Nada foi eliminado. Se voltar a acontecer, reinicie o telemóvel.',
};
