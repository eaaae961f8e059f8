import pino from "pino";

// An allowlist: libraries attach request bodies and SMTP commands to their errors.
const serializeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Returns a logger that writes JSON lines to `destination`, by default standard output. */
export const createLogger = destination =>
    pino(
        {
            base: null,
            timestamp: pino.stdTimeFunctions.isoTime,
            formatters: { level: level => ({ level }) },
            serializers: { err: serializeError },
        },
        destination,
    );
