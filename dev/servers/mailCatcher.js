import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** Starts an SMTP server that keeps each message in `mails`, newest first, and delivers none. */
export const startMailCatcher = async host => {
    const mails = [];

    const storeMail = async stream => {
        const { messageId, to, subject, text } = await simpleParser(stream);
        mails.unshift({ id: messageId, to: to.text, subject, text });
    };

    const server = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onData: (stream, _session, callback) => storeMail(stream).then(() => callback(), callback),
    });
    const listener = server.listen(0, host);
    await once(listener, "listening");

    return {
        url: `smtp://${host}:${listener.address().port}`,
        mails,
        close: () => new Promise(resolve => server.close(resolve)),
    };
};
