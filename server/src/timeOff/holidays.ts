import { createInputError } from '@crewdocket/domain/errors';
import type { Language } from '@crewdocket/domain/i18n/languages';
import { addCalendarDays } from '@crewdocket/domain/rules/zonedTime';
import type { HolidayCalendar } from '@crewdocket/domain/schemas/timeOff';
import { millisecondsInDay } from 'date-fns/constants';
import type { HolidaysTypes } from 'date-holidays';
import { sortBy, uniqBy } from 'es-toolkit';

/** Empty for a holiday of less than a day, such as the afternoon of Christmas Eve. */
function toClosures({ date, start, end, name }: HolidaysTypes.Holiday) {
  const firstDate = date.slice(0, 10);
  const dayCount = Math.floor((end.getTime() - start.getTime()) / millisecondsInDay);
  const lastDate = addCalendarDays(firstDate, dayCount - 1);
  return dayCount === 0 ? [] : [{ firstDate, lastDate, note: name }];
}

/** The public holidays from `today` until the end of next year. */
export async function getHolidayCalendar(
  { country, region = '', language }: { country: string; region?: string; language: Language },
  today: string,
): Promise<HolidayCalendar> {
  // Loaded on demand, because it holds the rules of every country.
  const { default: Holidays } = await import('date-holidays');
  const catalog = new Holidays();
  if (!(country in catalog.getCountries())) {
    return { regions: [], holidays: [] };
  }
  const regionEntries = Object.entries(catalog.getStates(country, 'en') ?? {});
  const regions = regionEntries.map(([code, name]) => ({ code, name }));
  if (region !== '' && !regions.some(({ code }) => code === region)) {
    throw createInputError({ region: 'Choose a region of your country' });
  }

  // In UTC every day has 24 hours, so a holiday's duration gives its number of days.
  const calendar = new Holidays({ country, state: region }, { types: ['public'], timezone: 'UTC' });
  const thisYear = new Date(today).getUTCFullYear();
  const holidays = [thisYear, thisYear + 1]
    .flatMap((year) => calendar.getHolidays(year, language))
    .flatMap(toClosures)
    .filter(({ lastDate }) => lastDate >= today);
  return {
    regions: sortBy(regions, ['name']),
    holidays: uniqBy(holidays, ({ firstDate }) => firstDate),
  };
}
