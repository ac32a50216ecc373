import { buildDefaultTemplate } from './defaultTemplate';
import { buildInstallation, buildQuoteVisit, buildRepair } from './oneOffWork';
import { buildCleaningRound, buildElectricalCheck, buildHeatingService } from './routineWork';
import type { Translator } from '../i18n/translator';
import type { StarterTemplate } from '../schemas/namedTemplate';

export function listStarterTemplates(translator: Translator): StarterTemplate[] {
  return [
    {
      ...buildDefaultTemplate(translator),
      name: translator.formatMessage('starter.simpleReport'),
      title: 'Simple report',
      description: 'Work done, photos and a signature, to build on',
    },
    {
      ...buildHeatingService(translator),
      title: 'Heating service',
      description: 'Flue gas readings, safety checks and materials',
    },
    {
      ...buildElectricalCheck(translator),
      title: 'Electrical check',
      description: 'Supply readings, a row for each circuit, and a verdict',
    },
    {
      ...buildCleaningRound(translator),
      title: 'Cleaning round',
      description: 'A task list, a row for each room, supplies and damage',
    },
    {
      ...buildInstallation(translator),
      title: 'Installation',
      description: 'Equipment with serial numbers, tests and handover',
    },
    {
      ...buildRepair(translator),
      title: 'Repair',
      description: 'The fault, the fix, the parts and any follow-up',
    },
    {
      ...buildQuoteVisit(translator),
      title: 'Quote visit',
      description: 'What the client wants, measurements and an estimate',
    },
  ];
}
