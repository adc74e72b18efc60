import { beijingIso } from '@bjnav/core/time';

interface Layout<Entry> {
  json?: boolean;
  none: string;
  heading(entry: Entry): (string | null)[];
}

/** Prints what users wrote. Their text is indented, so that no line of it can pass for another entry's heading. */
export function printEntries<Entry extends { text: string; createdAt: string }>(
  entries: Entry[],
  { json, none, heading }: Layout<Entry>,
): void {
  const describe = (entry: Entry): string => {
    const facts = [beijingIso(Date.parse(entry.createdAt)), ...heading(entry)].filter(Boolean);
    return `${facts.join('  ')}\n${entry.text.replace(/^/gm, '    ')}`;
  };
  console.log(json ? JSON.stringify(entries, null, 2) : entries.map(describe).join('\n\n') || none);
}
