import type { Snapshot, SnapshotEntry } from '@apiTypes';

import { UPCOMING_AFTER_KICK_OFF_MS } from './fixtures';
import { formatTimestamp } from './time';

const FORMAT_VERSION = 1;

interface WidgetEntry extends SnapshotEntry {
  dateText: string;
  timeText: string;
  titleText: string;
  detailText: string;
  /** When the widget advances to the next entry. */
  expiresAtMs: number;
}

/** The file that the native widgets read. docs/widget-snapshot.json is an example. */
interface WidgetSnapshot {
  version: number;
  savedAt: string;
  nextGame?: WidgetEntry;
  nextRefMatch?: WidgetEntry;
  upcomingGames: WidgetEntry[];
  upcomingRefMatches: WidgetEntry[];
}

function toWidgetEntry(entry: SnapshotEntry, titleText: string): WidgetEntry {
  return {
    ...entry,
    dateText: formatTimestamp(entry.startsAt, 'shortDate'),
    timeText: formatTimestamp(entry.startsAt, 'time'),
    titleText,
    detailText: entry.venue,
    expiresAtMs: Date.parse(entry.startsAt) + UPCOMING_AFTER_KICK_OFF_MS,
  };
}

export function buildWidgetSnapshot(snapshot: Snapshot): WidgetSnapshot {
  const upcomingGames = snapshot.upcomingGames.map(entry =>
    toWidgetEntry(entry, `v ${entry.opponent}`),
  );
  const upcomingRefMatches = snapshot.upcomingRefMatches.map(entry =>
    toWidgetEntry(entry, entry.opponent),
  );
  return {
    version: FORMAT_VERSION,
    savedAt: snapshot.savedAt,
    nextGame: upcomingGames[0],
    nextRefMatch: upcomingRefMatches[0],
    upcomingGames,
    upcomingRefMatches,
  };
}
