import { formatCount } from '../formatting/formatCount';

/** Examples: "1 hour ahead of you", "5½ hours ahead of you", "8 hours behind you". */
export function formatTimeDifference(differenceMinutes: number): string {
  if (differenceMinutes === 0) return 'same time as you';
  const direction = differenceMinutes > 0 ? 'ahead of' : 'behind';
  return `${formatMinutes(Math.abs(differenceMinutes))} ${direction} you`;
}

function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return formatCount(minutes, 'minute');
  if (minutes === 0) return formatCount(hours, 'hour');
  if (minutes === 30) return `${hours}½ hours`;
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}
