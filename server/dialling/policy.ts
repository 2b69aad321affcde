// The policy in force: a workspace's choices, or the defaults, held within the operator's limits.
import { getCountries } from 'libphonenumber-js/max';
import { COUNTRIES } from '@/shared/countries';
import type { DiallingPolicy } from '@/shared/model';
import { SettingError, type Settings } from '../settings';

export const CAPS = ['concurrentCalls', 'callMinutes', 'dailyMinutes'] as const;

const DEFAULTS: DiallingPolicy = { countries: COUNTRIES, concurrentCalls: 50, callMinutes: 240, dailyMinutes: 5000 };

export function operatorLimits(settings: Settings): DiallingPolicy {
  const world: string[] = getCountries();
  const unknown = settings.DIAL_COUNTRIES?.find((code) => !world.includes(code));
  if (unknown) throw new SettingError(`DIAL_COUNTRIES: ${unknown} is not a country code such as GB or US`);
  return {
    countries: settings.DIAL_COUNTRIES ?? world,
    concurrentCalls: settings.DIAL_MAX_CONCURRENT,
    callMinutes: settings.DIAL_MAX_CALL_MINUTES,
    dailyMinutes: settings.DIAL_MAX_DAILY_MINUTES,
  };
}

export function policyInForce(chosen: DiallingPolicy | null | undefined, limits: DiallingPolicy): DiallingPolicy {
  const policy = { ...(chosen ?? DEFAULTS) };
  const allowed = new Set(limits.countries);
  for (const cap of CAPS) policy[cap] = Math.min(policy[cap], limits[cap]);
  return { ...policy, countries: policy.countries.filter((country) => allowed.has(country)) };
}
