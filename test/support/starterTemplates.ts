import { TRANSLATORS } from '@crewdocket/domain/i18n/catalogs';
import { buildDefaultTemplate } from '@crewdocket/domain/starterTemplates/defaultTemplate';
import { buildHeatingService } from '@crewdocket/domain/starterTemplates/routineWork';

export const DEFAULT_TEMPLATE_FIELDS = buildDefaultTemplate(TRANSLATORS.en).fields;
export const HEATING_SERVICE = buildHeatingService(TRANSLATORS.en);
