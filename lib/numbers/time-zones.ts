// Time zones to choose from: those of the supported countries, and of some where teams often sit. Hermes lists none.
import { countryName } from '@/shared/countries';

const ZONES =
  'US:America/New_York US:America/Detroit US:America/Indiana/Indianapolis US:America/Chicago US:America/Menominee ' +
  'US:America/Denver US:America/Boise US:America/Phoenix US:America/Los_Angeles US:America/Anchorage ' +
  'US:America/Juneau US:America/Sitka US:America/Metlakatla US:America/Yakutat US:America/Nome US:America/Adak ' +
  'US:Pacific/Honolulu CA:America/St_Johns CA:America/Halifax CA:America/Glace_Bay CA:America/Moncton ' +
  'CA:America/Goose_Bay CA:America/Blanc-Sablon CA:America/Toronto CA:America/Iqaluit CA:America/Atikokan ' +
  'CA:America/Winnipeg CA:America/Resolute CA:America/Rankin_Inlet CA:America/Regina CA:America/Swift_Current ' +
  'CA:America/Edmonton CA:America/Cambridge_Bay CA:America/Inuvik CA:America/Creston CA:America/Dawson_Creek ' +
  'CA:America/Fort_Nelson CA:America/Whitehorse CA:America/Dawson CA:America/Vancouver MX:America/Mexico_City ' +
  'MX:America/Cancun MX:America/Merida MX:America/Monterrey MX:America/Matamoros MX:America/Chihuahua ' +
  'MX:America/Ojinaga MX:America/Mazatlan MX:America/Bahia_Banderas MX:America/Hermosillo MX:America/Tijuana ' +
  'BR:America/Noronha BR:America/Belem BR:America/Fortaleza BR:America/Recife BR:America/Araguaina ' +
  'BR:America/Maceio BR:America/Bahia BR:America/Sao_Paulo BR:America/Campo_Grande BR:America/Cuiaba ' +
  'BR:America/Santarem BR:America/Porto_Velho BR:America/Boa_Vista BR:America/Manaus BR:America/Eirunepe ' +
  'BR:America/Rio_Branco AR:America/Argentina/Buenos_Aires CL:America/Santiago CL:America/Punta_Arenas ' +
  'CL:Pacific/Easter CO:America/Bogota PE:America/Lima PA:America/Panama CR:America/Costa_Rica ' +
  'DO:America/Santo_Domingo SV:America/El_Salvador PR:America/Puerto_Rico GB:Europe/London IE:Europe/Dublin ' +
  'FR:Europe/Paris DE:Europe/Berlin DE:Europe/Busingen ES:Europe/Madrid ES:Africa/Ceuta ES:Atlantic/Canary ' +
  'PT:Europe/Lisbon PT:Atlantic/Madeira PT:Atlantic/Azores IT:Europe/Rome NL:Europe/Amsterdam BE:Europe/Brussels ' +
  'LU:Europe/Luxembourg CH:Europe/Zurich AT:Europe/Vienna DK:Europe/Copenhagen SE:Europe/Stockholm NO:Europe/Oslo ' +
  'FI:Europe/Helsinki IS:Atlantic/Reykjavik PL:Europe/Warsaw CZ:Europe/Prague SK:Europe/Bratislava ' +
  'HU:Europe/Budapest RO:Europe/Bucharest BG:Europe/Sofia GR:Europe/Athens HR:Europe/Zagreb SI:Europe/Ljubljana ' +
  'EE:Europe/Tallinn LV:Europe/Riga LT:Europe/Vilnius CY:Asia/Nicosia CY:Asia/Famagusta MT:Europe/Malta ' +
  'TR:Europe/Istanbul IL:Asia/Jerusalem ZA:Africa/Johannesburg KE:Africa/Nairobi NG:Africa/Lagos ' +
  'AU:Australia/Lord_Howe AU:Australia/Hobart AU:Australia/Melbourne AU:Australia/Sydney AU:Australia/Broken_Hill ' +
  'AU:Australia/Brisbane AU:Australia/Lindeman AU:Australia/Adelaide AU:Australia/Darwin AU:Australia/Perth ' +
  'AU:Australia/Eucla NZ:Pacific/Auckland NZ:Pacific/Chatham JP:Asia/Tokyo KR:Asia/Seoul SG:Asia/Singapore ' +
  'HK:Asia/Hong_Kong MY:Asia/Kuala_Lumpur MY:Asia/Kuching TH:Asia/Bangkok PH:Asia/Manila IN:Asia/Kolkata ' +
  'AE:Asia/Dubai CN:Asia/Shanghai EG:Africa/Cairo PK:Asia/Karachi ID:Asia/Jakarta VN:Asia/Ho_Chi_Minh ' +
  'UA:Europe/Kyiv MA:Africa/Casablanca SA:Asia/Riyadh BD:Asia/Dhaka';

const placeOf = (zone: string) => zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');

/** `also` are zones in use, which may lie outside the list. */
export function timeZoneOptions(...also: string[]) {
  const countries = new Map([...also, 'UTC'].map((zone) => [zone, zone]));
  for (const entry of ZONES.split(' ')) countries.set(entry.slice(3), countryName(entry.slice(0, 2)));
  return [...countries]
    .map(([zone, detail]) => ({ value: zone, label: placeOf(zone), detail, keywords: zone }))
    .sort((one, other) => one.label.localeCompare(other.label));
}
