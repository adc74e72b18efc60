import type { RouteErrorCode } from '@bjnav/core/api';

const MESSAGES: Record<RouteErrorCode, string> = {
  start_off_map: 'The start is more than 30 km from any road on the map.',
  end_off_map: 'The destination is more than 30 km from any road on the map.',
  same_start_and_end: 'The start and the destination are the same place.',
  no_route: 'No road on the map leads from the start to the destination.',
};

export class RouteError extends Error {
  constructor(readonly code: RouteErrorCode) {
    super(MESSAGES[code]);
  }
}
