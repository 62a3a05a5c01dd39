/** Every error that the API answers with. Codes are stable; a thrower may give a more exact message. */
export const ERRORS = {
  invalid: { status: 400, message: 'Some of what was sent is not valid.' },
  hashMismatch: { status: 400, message: 'The file changed on the way. Send it again.' },
  unauthenticated: { status: 401, message: 'Sign in to continue.' },
  sessionEnded: { status: 401, message: 'This session has ended. Sign in again.' },
  deactivated: { status: 401, message: 'This account is deactivated. Ask your dispatcher.' },
  wrongCode: { status: 401, message: 'That code is not right.' },
  codeExpired: { status: 401, message: 'That code has expired. Ask for a new one.' },
  passkeyRefused: { status: 401, message: 'That passkey was not accepted. Use a code instead.' },
  forbidden: { status: 403, message: 'You are not allowed to do that.' },
  noOrganization: { status: 403, message: 'Join or create an organization first.' },
  inviteRequired: { status: 403, message: 'Ask your dispatcher for an invite.' },
  freshProofRequired: { status: 403, message: 'Confirm that it is you with a code or passkey.' },
  foreignOrigin: { status: 403, message: 'This request came from another site.' },
  wrongSigner: { status: 403, message: 'This item was signed by someone else.' },
  notFound: { status: 404, message: 'Not found.' },
  staleVersion: { status: 409, message: 'Job changed by someone else' },
  staleFacts: { status: 409, message: 'The facts have changed since this preview. Read it again before signing.' },
  idReused: { status: 409, message: 'That id already belongs to something else.' },
  tooLarge: { status: 413, message: 'That is too large to send.' },
  unsupportedType: { status: 415, message: 'Only PDF, JPEG and PNG files are accepted.' },
  wrongState: { status: 422, message: 'The job does not allow that in its present state.' },
  ruleViolated: { status: 422, message: 'A rule forbids that.' },
  unconfirmedMismatch: { status: 422, message: 'This code does not match the job. Confirm it to continue.' },
  lastDispatcher: { status: 422, message: 'Make someone else a dispatcher first.' },
  rateLimited: { status: 429, message: 'Too many requests. Wait a moment and try again.' },
  internal: { status: 500, message: 'Something went wrong on the server. Try again.' },
  mailUnavailable: { status: 503, message: 'The e-mail could not be sent. Try again shortly.' },
  storageUnavailable: { status: 503, message: 'The server cannot reach its file storage. Try again shortly.' },
  databaseUnavailable: { status: 503, message: 'The server cannot reach its database. Try again shortly.' },
  busy: { status: 503, message: 'The server is busy. Try again shortly.' },
  diskFull: { status: 507, message: 'The server’s disk is full. Tell whoever runs it.' },
} as const satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof ERRORS;

/** A message for each field at fault, by the field's name. */
export type FieldErrors = Record<string, string>;

export interface ErrorBody {
  error: { code: ErrorCode; message: string; fields?: FieldErrors };
}
