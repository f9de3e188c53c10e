import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit/object/pick';

import { getErrorCode } from '@/lib/errorCode';

import { ServerError } from '../serverError';

const ALLOWED_EVENT_FIELDS = [
  'type',
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
] as const;

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception|Rejection)$/;
/** Firebase codes such as `auth/internal-error`, and Expo codes such as `ERR_PRINT`. */
const ERROR_CODE_PATTERN = /^((auth|functions)\/[a-z-]+|ERR_[A-Z_]+)$/;
const BUNDLE_PATH_PATTERN = /^[\w:/.-]+\.(js|bundle|jsbundle)$/;
const OMITTED_MESSAGE = 'Message omitted';

function getReportableCode(error: unknown): string | undefined {
  if (error instanceof ServerError) return error.reason;
  const code = getErrorCode(error);
  return ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

// A stack string starts with the error message, so Sentry can parse lines of `message` as frames.
function sanitizeFrame(frame: StackFrame, message: string): StackFrame {
  const { filename = '', function: functionName = '' } = frame;
  const isBundlePath = BUNDLE_PATH_PATTERN.test(filename) && !message.includes(filename);
  return {
    ...pick(frame, ['lineno', 'colno', 'in_app']),
    filename: isBundlePath ? filename : undefined,
    function: message.includes(functionName) ? undefined : functionName,
  };
}

function sanitizeException(
  { type = '', value = '', mechanism, stacktrace }: Exception,
  errorCode: string | undefined,
): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    value: errorCode ?? OMITTED_MESSAGE,
    mechanism: mechanism && pick(mechanism, ['type', 'handled']),
    stacktrace: stacktrace && {
      frames: stacktrace.frames?.map((frame) => sanitizeFrame(frame, value)),
    },
  };
}

/**
 * Rebuilds `event` from an allowlist. Messages, URLs, breadcrumbs, extra data and the device's name
 * can all contain a student's name or typed text.
 */
export function sanitizeEvent(event: ErrorEvent, originalError: unknown): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  const errorCode = getReportableCode(originalError);
  const exceptions = event.exception?.values ?? [{}];
  return {
    ...pick(event, ALLOWED_EVENT_FIELDS),
    contexts: {
      os: os && pick(os, ['name', 'version']),
      device: device && pick(device, ['manufacturer', 'model']),
    },
    exception: { values: exceptions.map((exception) => sanitizeException(exception, errorCode)) },
  };
}
