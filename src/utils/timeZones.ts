import SERVER_TIME_ZONES from '../config/timeZones.generated.json';
import { getUtcOffsetMinutes } from './calendar';

// "GMT-06:00", "UTC+8" or "+0530".
const OFFSET_NAME_PATTERN = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/;
// One zone for each offset in use that is not a whole hour.
const FRACTIONAL_OFFSET_ZONES = [
  'Pacific/Marquesas',
  'America/St_Johns',
  'Asia/Tehran',
  'Asia/Kabul',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Yangon',
  'Australia/Eucla',
  'Australia/Darwin',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
];

/** Whether both the server and the phone's `Intl` know the name. */
function isSupportedTimeZone(name: string, timestamp: number): boolean {
  try {
    return (
      SERVER_TIME_ZONES.includes(name) && Number.isFinite(getUtcOffsetMinutes(timestamp, name))
    );
  } catch {
    // A RangeError is how `Intl` says that it does not know a zone.
    return false;
  }
}

function parseOffsetMinutes(name: string): number | null {
  const [, sign, hours, minutes = '0'] = OFFSET_NAME_PATTERN.exec(name) ?? [];
  return sign ? (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) : null;
}

function getWholeHourZone(offsetMinutes: number): string {
  const hours = Math.max(-12, Math.min(14, Math.round(offsetMinutes / 60)));
  // The sign in these names is the opposite of the offset's.
  return hours === 0 ? 'UTC' : `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

/** Returns the phone's zone if it is supported, or else an IANA zone with the phone's UTC offset. */
export function resolveTimeZone(reportedName: string, timestamp: number): string {
  if (isSupportedTimeZone(reportedName, timestamp)) {
    return reportedName;
  }
  const offset = parseOffsetMinutes(reportedName) ?? -new Date(timestamp).getTimezoneOffset();
  const candidates = offset % 60 === 0 ? [] : FRACTIONAL_OFFSET_ZONES;
  const fractionalZone = candidates.find((zone) => getUtcOffsetMinutes(timestamp, zone) === offset);
  return fractionalZone ?? getWholeHourZone(offset);
}
