import pino from "pino";

// An allowlist: libraries attach request bodies and SMTP commands to their errors.
const serializeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

// Lines that cannot be written are dropped, so a log file on a full disk does not crash the server.
const openStandardOutput = () => process.stdout.on("error", () => {});

/** Returns a logger that writes JSON lines to `destination`, by default standard output. */
export const createLogger = (destination = openStandardOutput()) =>
    pino(
        {
            base: null,
            timestamp: pino.stdTimeFunctions.isoTime,
            formatters: { level: level => ({ level }) },
            serializers: { err: serializeError },
        },
        destination,
    );
