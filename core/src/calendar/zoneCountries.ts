import countries from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import moment from 'moment-timezone';
import { LANGUAGES, type Language } from '../languages';

countries.registerLocale(en);
countries.registerLocale(tr);

export interface ZoneCountry {
  zone: string;
  name: string;
  /** In every language that the app has, such as "Turkey" and "Türkiye". */
  allNames: string[];
}

/** Each pair of a time zone and a country that keeps it. */
export function listZoneCountries(language: Language): ZoneCountry[] {
  return moment.tz.countries().flatMap((code) => {
    const name = countries.getName(code, language) ?? code;
    const allNames = LANGUAGES.flatMap(
      (one) => countries.getName(code, one, { select: 'all' }) ?? [],
    );
    return moment.tz.zonesForCountry(code).map((zone) => ({ zone, name, allNames }));
  });
}
