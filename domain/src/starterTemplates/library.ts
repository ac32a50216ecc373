import { INSTALLATION, QUOTE_VISIT, REPAIR } from './oneOffWork';
import { CLEANING_ROUND, ELECTRICAL_CHECK, HEATING_SERVICE } from './routineWork';

export const STARTER_TEMPLATES = [
  HEATING_SERVICE,
  ELECTRICAL_CHECK,
  CLEANING_ROUND,
  INSTALLATION,
  REPAIR,
  QUOTE_VISIT,
];

export const STARTER_DISCLAIMER =
  'The examples are not legal certificates. Check their questions and ranges against the rules of your trade.';
