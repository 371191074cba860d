const numberFormat = new Intl.NumberFormat('en');

/** Examples: "1 person", "1,204 moments". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${numberFormat.format(count)} ${count === 1 ? singular : plural}`;
}

export function formatPersonCount(count: number): string {
  return formatCount(count, 'person', 'people');
}
