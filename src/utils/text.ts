/** Returns "1 day" or "3 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatSignedNumber(value: number): string {
  return value < 0 ? `−${-value}` : `${value > 0 ? '+' : ''}${value}`;
}
