import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

import { currentLocale, i18n } from '.';
import type { AppError } from '../core/errors';

dayjs.extend(duration);

// Making an Intl formatter is slow, above all on Hermes, and a list uses one for every row.
const formatters = new Map<string, unknown>();

function formatter<Formatter>(name: string, create: (locale: string) => Formatter): Formatter {
  const key = `${currentLocale()} ${name}`;
  if (!formatters.has(key)) formatters.set(key, create(currentLocale()));
  return formatters.get(key) as Formatter;
}

export function formatNumber(value: number, options: Intl.NumberFormatOptions = {}): string {
  const create = (locale: string) => new Intl.NumberFormat(locale, options);
  return formatter(JSON.stringify(options), create).format(value);
}

export function formatPercent(fraction: number): string {
  return formatNumber(fraction, { style: 'percent' });
}

export function formatSpeed(speed: number): string {
  return `${formatNumber(speed, { minimumFractionDigits: 1 })}×`;
}

/** A running clock: m:ss, or h:mm:ss from an hour up. */
export function formatClock(timeMs: number): string {
  const time = dayjs.duration(Math.floor(timeMs / 1000), 'seconds');
  return time.format(time.asHours() >= 1 ? 'H:mm:ss' : 'm:ss');
}

/** A place in a take, to a tenth of a second. */
export function formatPosition(timeMs: number): string {
  const tenths = Math.round(timeMs / 100);
  return `${formatClock(tenths * 100)}.${tenths % 10}`;
}

/** A length, to the nearest second and never 0:00. */
export function formatDuration(durationMs: number): string {
  return formatClock(Math.max(1000, durationMs + 500));
}

export function formatSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000
    ? i18n.t('common.kilobytes', { size: formatNumber(kilobytes) })
    : i18n.t('common.megabytes', {
        size: formatNumber(sizeBytes / 1e6, { maximumFractionDigits: 1 }),
      });
}

export function formatDate(isoDate: string): string {
  const create = (locale: string) =>
    new Intl.DateTimeFormat(locale, { year: 'numeric', month: 'short', day: 'numeric' });
  return formatter('date', create).format(new Date(isoDate));
}

export function errorText({ code, details }: AppError): string {
  return i18n.t(`errors.${code}`, { codec: details.codec ?? '' });
}
