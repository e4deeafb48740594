/** Returns "1 day" or "3 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Rounds down, so that 100% means that everything is done. */
export function formatPercentage(doneCount: number, totalCount: number): string {
  return `${totalCount === 0 ? 0 : Math.floor((doneCount * 100) / totalCount)}%`;
}

export function formatSignedNumber(value: number): string {
  return value < 0 ? `−${-value}` : `${value > 0 ? '+' : ''}${value}`;
}
