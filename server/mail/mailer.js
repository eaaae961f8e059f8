import { setTimeout as delay } from "node:timers/promises";
import { createTransport } from "nodemailer";

const DEFAULT_RESULT_TIMEOUT_MS = 5_000;
const SMTP_TIMEOUT_MS = 20_000;

/**
 * Returns a mailer whose `sendMail({to, subject, text})` never rejects. It resolves to true when
 * the SMTP server accepts the message within `resultTimeoutMs`; a slower delivery continues.
 */
export const createMailer = ({
    smtpUrl,
    mailFrom,
    logger,
    resultTimeoutMs = DEFAULT_RESULT_TIMEOUT_MS,
}) => {
    if (!smtpUrl) {
        return { sendMail: async () => false };
    }
    const transport = createTransport({
        url: smtpUrl,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });

    const deliverMail = async ({ to, subject, text }) => {
        try {
            // An address object is not parsed as a list, so it names exactly one recipient.
            await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
            return true;
        } catch (error) {
            logger.warn({ err: error }, "mail delivery failed");
            return false;
        }
    };

    return {
        sendMail: mail =>
            Promise.race([deliverMail(mail), delay(resultTimeoutMs, false, { ref: false })]),
    };
};
