import type { Language } from '@bjnav/core/rules';
import { failureStrings } from './failureStrings';

export type FailureKind = keyof typeof failureStrings.en;

/** The app's one error type. Its message is only its kind, so it carries no user data into a crash report. */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly status?: number;
  /** The server's own code for a refusal. */
  readonly code?: string;

  constructor(kind: FailureKind, { status, code }: { status?: number; code?: string } = {}) {
    super(kind);
    this.name = 'Failure';
    this.kind = kind;
    this.status = status;
    this.code = code;
  }
}

export const toFailure = (error: unknown): Failure => (error instanceof Failure ? error : new Failure('unexpected'));

export const isUnreachable = (error: unknown): boolean =>
  error instanceof Failure && (error.kind === 'offline' || error.kind === 'timeout');

/** Plain words for any error. `byCode` holds a feature's own words for the server's codes. */
export function failureText(error: unknown, lang: Language, byCode: Partial<Record<string, string>> = {}): string {
  const { kind, code } = toFailure(error);
  return (code && byCode[code]) || failureStrings[lang][kind];
}
